import { StyleSheet } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { useFieldBox } from './FieldFrame';

export function DayButton({ label, value, onPress }: { label: string; value: string; onPress: () => void }) {
  return (
    <Tappable aria-label={label} aria-valuetext={formatDay(value)} onPress={onPress} style={useFieldBox()}>
      <Icon name="calendar-outline" ink="second" />
      <Text style={styles.day}>{formatDay(value)}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ day: { fontSize: 16 } });
