import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { formatInstant } from '../../core/i18n/dates';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { useAnnouncement } from './announcements';

/** Says how old the screen's data is: a strip under the header, or `inset` among the content. */
export function OfflineBanner({ updatedAt, inset }: { updatedAt: number | undefined; inset?: boolean }) {
  const { t } = useTranslation();
  const { offline, onOffline: color } = useColors();
  const online = useOnline();
  const words = updatedAt
    ? t('common.offlineSince', { time: formatInstant(updatedAt) })
    : t('common.offline');
  useAnnouncement(!online && words);
  if (online) return null;
  return (
    <View role="status" style={[styles.strip, { backgroundColor: offline }, inset && styles.inset]}>
      <Icon name="cloud-offline-outline" size={16} color={color} />
      <Text variant="caption" style={[styles.words, { color }]}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: 9,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  inset: { borderRadius: radius.field },
  words: { flexShrink: 1, fontWeight: '700' },
});
