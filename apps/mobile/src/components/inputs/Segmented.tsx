import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSurface } from '../kit/Card';
import { Icon, type IconName } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, choices, value, onChange }: Props<Value>) {
  const { accent } = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, useSurface()]}>
      {choices.map((choice) => {
        const active = choice.value === value;
        const ink = active ? 'onAccent' : 'second';
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={active}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, active && { backgroundColor: accent }]}
          >
            {choice.icon && <Icon name={choice.icon} size={15} ink={ink} />}
            <Text variant="label" ink={ink} centered>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 26, padding: 3, gap: space.xs },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
