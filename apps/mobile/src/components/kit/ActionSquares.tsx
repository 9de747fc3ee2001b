import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '../../theme/tokens';
import { useSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface SquareAction {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A line of shortcuts, which wraps with large text. */
export function ActionSquares({ actions }: { actions: SquareAction[] }) {
  const surface = useSurface();
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, ...control }) => (
        <Tappable key={label} aria-label={label} {...control} style={styles.action}>
          <View style={[styles.square, surface]}>
            <Icon name={icon} size={22} ink="accent" />
          </View>
          <Text variant="caption">{label}</Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m },
  action: { flexGrow: 1, minWidth: '19.5%', alignItems: 'center', gap: 6 },
  square: {
    width: 48,
    height: 48,
    borderRadius: radius.block,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.row,
  },
});
