import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../core/api/api-error';
import { useOnline } from '../../core/api/connectivity';
import { formatInstant } from '../../core/i18n/dates';
import { useBankStore } from '../../core/store/store';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { useAnnouncement } from './announcements';

interface Props {
  /** For data that is not the store's. */
  updatedAt?: number;
  /** Among the content, and not a strip under the header. */
  inset?: boolean;
}

/** Says how old the screen's data is, while the bank cannot be reached or fails to say what changed. */
export function OfflineBanner({ updatedAt, inset }: Props) {
  const { t } = useTranslation();
  const { offline, onOffline: color } = useColors();
  const online = useOnline();
  const behind = useBankStore(({ error }) => error !== null && !hasCode(error, 'network')) || !online;
  const since = useBankStore((held) => behind && (updatedAt ?? held.updatedAt));
  const cause = online ? 'notRefreshed' : 'offline';
  const words = since ? t(`common.${cause}Since`, { time: formatInstant(since) }) : t(`common.${cause}`);
  useAnnouncement(behind && words);
  if (!behind) return null;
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
