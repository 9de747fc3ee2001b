import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { useAppHidden } from '../../features/lock/application/app-hidden';
import { nativePickerProps, type DayPickerProps } from './day-picker-props';
import { DayButton } from './DayButton';

export function DayPicker(props: DayPickerProps) {
  const hidden = useAppHidden();
  // The dialog is a window of its own, and would stay above the lock or the update block.
  useEffect(() => (hidden ? undefined : () => void DateTimePickerAndroid.dismiss('date')), [hidden]);
  return (
    <DayButton
      label={props.label}
      value={props.value}
      onPress={() => DateTimePickerAndroid.open(nativePickerProps(props))}
    />
  );
}
