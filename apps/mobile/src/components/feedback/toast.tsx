import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { errorMessage } from '../../core/i18n/messages';
import { isAppHidden } from '../../features/lock/application/app-hidden';
import { shadow, space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { useSurface } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';

interface Message {
  title: string;
  detail?: string;
  failed?: boolean;
  /** The user did nothing to bring it about. */
  news?: boolean;
  action?: { label: string; onPress: () => void };
}

export function toast(message: Message): void {
  Toast.show({
    type: 'card',
    props: message,
    visibilityTime: message.action || message.failed || message.news ? 7000 : 2500,
  });
  // The lock hides the card, but an announcement would still be read aloud.
  if (isAppHidden()) return;
  AccessibilityInfo.announceForAccessibility([message.title, message.detail].filter(Boolean).join('\n'));
}

export const toastError = (error: unknown) => toast({ title: errorMessage(error), failed: true });

function ToastCard({ title, detail, failed, news, action }: Message) {
  const act = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View role="status" style={[styles.card, useSurface()]}>
      <IconTile
        name={failed ? 'alert-circle-outline' : news ? 'sync-outline' : 'checkmark'}
        tone={failed ? 'error' : 'accent'}
        size={38}
      />
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" ink="second">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button compact variant="link" label={action.label} onPress={act} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = {
  card: ({ props, isVisible }) => isVisible && <ToastCard {...(props as Message)} />,
  success: () => null,
};

/** Just under the header, so that Back stays within reach. */
export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 68} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: space.gutter,
    borderRadius: 18,
    padding: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    ...shadow.raised,
  },
  words: { flex: 1, gap: 2 },
});
