import { deviceState } from '../support/device-state';

export const clipboard = deviceState('clipboard', () => ({ text: '' }));

export async function setStringAsync(text) {
  clipboard.text = text;
  return true;
}
