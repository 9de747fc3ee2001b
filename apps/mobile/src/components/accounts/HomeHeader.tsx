import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../core/api/connectivity';
import { formatInstant } from '../../core/i18n/dates';
import { useProfile } from '../../features/session/application/useProfile';
import { radius, shadow, space } from '../../theme/tokens';
import { RefreshButton } from '../feedback/refreshing';
import { BrandMark } from '../kit/BrandMark';
import { useSurface } from '../kit/Card';
import { Text } from '../kit/Text';

interface Props {
  updatedAt: number | undefined;
  onRefresh: () => Promise<unknown>;
}

/** The panel that hangs from the top of Home. */
export function HomeHeader({ updatedAt, onRefresh }: Props) {
  const { t } = useTranslation();
  const name = useProfile()?.displayName;
  // Offline, the banner gives the time.
  const online = useOnline();
  return (
    <View
      style={[
        useSurface(),
        styles.panel,
        { borderTopWidth: 0, paddingTop: useSafeAreaInsets().top + space.xs },
      ]}
    >
      <BrandMark size={34} />
      <View style={styles.words}>
        <Text variant="strong" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {name ? t('accounts.greeting', { name }) : t('accounts.welcome')}
        </Text>
        {online && updatedAt !== undefined && (
          <Text variant="caption" ink="third" maxFontSizeMultiplier={1.5}>
            {t('accounts.lastRefreshed', { time: formatInstant(updatedAt) })}
          </Text>
        )}
      </View>
      <RefreshButton onRefresh={onRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    zIndex: 1,
    marginHorizontal: space.gutter,
    paddingHorizontal: 14,
    paddingBottom: space.s,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    ...shadow.card,
  },
  words: { flex: 1 },
});
