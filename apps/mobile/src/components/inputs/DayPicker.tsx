import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useColors, useIsDark } from '../../theme/useColors';
import { nativePickerProps, type DayPickerProps } from './day-picker-props';
import { DayButton } from './DayButton';

/** iOS. The calendar opens in place, since a popover would stay above the lock. */
export function DayPicker(props: DayPickerProps) {
  const [open, setOpen] = useState(false);
  const { accent } = useColors();
  const themeVariant = useIsDark() ? 'dark' : 'light';
  return (
    <>
      <DayButton label={props.label} value={props.value} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          {...nativePickerProps(props)}
          display="inline"
          accentColor={accent}
          themeVariant={themeVariant}
        />
      )}
    </>
  );
}
