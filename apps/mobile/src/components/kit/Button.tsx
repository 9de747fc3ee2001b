import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, useInk } from './Text';

const INKS = { primary: 'onAccent', secondary: 'main', destructive: 'error', link: 'accent' } as const;

interface Props extends TappableProps {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  /** For a write, which is disabled offline. Show an `OfflineNotice` near it. */
  needsConnection?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  needsConnection,
  disabled,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const online = useOnline();
  const ink = INKS[variant];
  const spinnerColor = useInk(ink);
  const surface = {
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    secondary: { backgroundColor: colors.card, borderColor: colors.outline },
    destructive: { backgroundColor: colors.tones.error.tint, borderColor: colors.tones.error.tint },
    link: { borderColor: 'transparent' },
  }[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy || (needsConnection && !online)}
      style={[styles.button, compact && styles.compact, surface, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={compact ? 17 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} ink={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderRadius: radius.button,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.m, borderRadius: radius.field, gap: 6 },
  label: { flexShrink: 1 },
});
