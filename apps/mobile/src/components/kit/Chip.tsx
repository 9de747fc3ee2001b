import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

/** A filter or a choice. Give it the role `radio` or `checkbox` when it is one. */
export function Chip({ label, selected, icon, role, ...rest }: Props) {
  const { accent, tones } = useColors();
  const ink = selected ? 'accent' : 'main';
  return (
    <Tappable
      aria-label={label}
      role={role}
      aria-checked={role ? Boolean(selected) : undefined}
      {...rest}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          useSurface(),
          selected && { backgroundColor: tones.accent.tint, borderColor: accent },
        ]}
      >
        {icon && <Icon name={icon} size={15} ink={ink} />}
        <Text variant="label" ink={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    borderRadius: 10,
    paddingHorizontal: 13,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
