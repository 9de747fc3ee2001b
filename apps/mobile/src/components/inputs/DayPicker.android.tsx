import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { useIsLocked } from '../../features/lock/application/useIsLocked';
import { nativePickerProps, type DayPickerProps } from './day-picker-props';
import { DayButton } from './DayButton';

export function DayPicker(props: DayPickerProps) {
  const locked = useIsLocked();
  // The dialog is a window of its own, and would stay above the lock.
  useEffect(() => (locked ? undefined : () => void DateTimePickerAndroid.dismiss('date')), [locked]);
  return (
    <DayButton
      label={props.label}
      value={props.value}
      onPress={() => DateTimePickerAndroid.open(nativePickerProps(props))}
    />
  );
}
