import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../components/feedback/refreshing';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MovementReceipt } from '../../components/movements/MovementReceipt';
import { refreshEverything } from '../../core/query/query-client';
import type { ScreenProps } from '../../navigation/routes';

export function MovementScreen({ route }: ScreenProps<'Movement'>) {
  const { t } = useTranslation();
  const header = (
    <Header title={t('movements.receipt')} actions={<RefreshButton onRefresh={refreshEverything} />} />
  );
  return (
    <Screen header={header} onRefresh={refreshEverything}>
      <MovementReceipt opened={route.params.movement} />
    </Screen>
  );
}
