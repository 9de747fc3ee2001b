import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '../../theme/tokens';
import { useSurface } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export const SERVICES = [
  { route: 'Alerts', icon: 'notifications-outline' },
  { route: 'Statements', icon: 'document-text-outline' },
  { route: 'Locations', icon: 'location-outline' },
] as const;

const ACTIONS = [{ route: 'Search', icon: 'search-outline' }, ...SERVICES] as const;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const surface = useSurface();
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ route, icon }) => (
        <Tappable
          key={route}
          aria-label={t(`accounts.actions.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.action}
        >
          <View style={[styles.square, surface]}>
            <Icon name={icon} size={22} ink="accent" />
          </View>
          <Text variant="caption">{t(`accounts.actions.${route}`)}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m },
  action: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: 6 },
  square: {
    width: 56,
    height: 56,
    borderRadius: radius.block,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.row,
  },
});
