import { Platform } from 'react-native';
import { deviceState } from '../support/device-state';

/** `picks` is the contact that the user chooses, or null to cancel. `answer` is what they say when asked. */
export const contacts = deviceState('contacts', () => ({
  picks: null,
  answer: true,
  granted: false,
  asked: 0,
}));

export async function requestPermissionsAsync() {
  contacts.asked++;
  return { granted: (contacts.granted ||= contacts.answer) };
}

export async function presentContactPickerAsync() {
  if (Platform.OS === 'android' && !contacts.granted) throw new Error('Permission Denial: READ_CONTACTS');
  return contacts.picks;
}
