import { View } from 'react-native';
import { deviceState } from '../support/device-state';

/** `shown` holds the props of the picker that opened last. Android's dialog clears it when dismissed. */
export const datePicker = deviceState('date-picker', () => ({ shown: undefined }));

/** As on a phone, the answer is an instant: that day in the phone's zone, at the old value's time of day. */
export function pickDay(year, month, day) {
  const picked = new Date(datePicker.shown.value);
  picked.setFullYear(year, month - 1, day);
  datePicker.shown.onValueChange({}, picked);
}

export const DateTimePickerAndroid = {
  open: (props) => void (datePicker.shown = props),
  dismiss: async () => void (datePicker.shown = undefined),
};

export default function DateTimePicker(props) {
  datePicker.shown = props;
  return <View />;
}
