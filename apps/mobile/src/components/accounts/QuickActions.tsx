import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionSquares } from '../kit/ActionSquares';
import { useAddReceipt } from '../receipts/useAddReceipt';

export const SERVICES = [
  { route: 'Alerts', icon: 'notifications-outline' },
  { route: 'Statements', icon: 'document-text-outline' },
  { route: 'Locations', icon: 'location-outline' },
] as const;

const ACTIONS = [{ route: 'Search', icon: 'search-outline' }, ...SERVICES] as const;

const ROOM_FOR_FIVE = 370;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action: addReceipt, sheet } = useAddReceipt();
  // The last one is in More too.
  const shown = useWindowDimensions().width < ROOM_FOR_FIVE ? ACTIONS.slice(0, -1) : ACTIONS;
  const actions = shown.map(({ route, icon }) => ({
    icon,
    label: t(`accounts.actions.${route}`),
    onPress: () => navigation.navigate(route),
  }));
  return (
    <>
      <ActionSquares actions={[addReceipt, ...actions]} />
      {sheet}
    </>
  );
}
