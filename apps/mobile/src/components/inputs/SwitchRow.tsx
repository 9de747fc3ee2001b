import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Row, type RowProps } from '../kit/Row';

/** Only the picture of a switch: the control around it has the role. */
export function SwitchKnob({ on }: { on: boolean }) {
  const { accent, fieldOutline, onOffline: white } = useColors();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: on ? accent : fieldOutline, alignItems: on ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: white }]} />
    </View>
  );
}

type Props = RowProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch. It moves only when `value` does, so it can wait for the bank. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <Row
      aria-label={row.title}
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchKnob on={value} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  knob: { width: 24, height: 24, borderRadius: radius.pill },
});
