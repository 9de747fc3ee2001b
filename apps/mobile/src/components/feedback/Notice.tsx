import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { useAnnouncement } from './announcements';

const ICONS = {
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title: string;
  detail?: string;
  /** Compact buttons under the words. */
  children?: ReactNode;
}

/** A message that stays on the page. */
export function Notice({ tone = 'info', icon = ICONS[tone], title, detail, children }: Props) {
  const { text, tint } = useColors().tones[tone];
  useAnnouncement(title, detail);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor: tint, borderColor: `${text}40` }]}
    >
      <Icon name={icon} ink={tone} />
      <View style={styles.words}>
        <Text variant="row" ink={tone}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

export function ErrorNotice({ message }: { message: string | undefined }) {
  return message ? <Notice tone="error" title={message} /> : null;
}

/** Says why the writes beside it are disabled. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Notice tone="warning" icon="cloud-offline-outline" title={t('common.offline')} />
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.button, padding: space.m, flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
