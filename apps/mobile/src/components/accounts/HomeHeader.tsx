import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../features/session/application/useProfile';
import { radius, shadow, space } from '../../theme/tokens';
import { RefreshButton } from '../feedback/refreshing';
import { BrandMark } from '../kit/BrandMark';
import { useSurface } from '../kit/Card';
import { Text } from '../kit/Text';

/** The panel that hangs from the top of Home. */
export function HomeHeader({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const name = useProfile()?.displayName;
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
