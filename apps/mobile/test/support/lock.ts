import { act, fireEvent, screen } from '@testing-library/react-native';

export const PASSCODE = '2580';

export async function enterPasscode(digits) {
  await screen.findByLabelText('Delete last digit');
  for (const digit of digits) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
}

/** Gets from a first sign-in to Home, or to the offer on a phone that has biometrics. */
export async function finishFirstSignIn() {
  await screen.findByText('Choose a passcode');
  await enterPasscode(PASSCODE + PASSCODE);
}

/** Gets from a cold start, or a later lock, to the app. */
export async function unlock() {
  await screen.findByText('Enter your passcode');
  await enterPasscode(PASSCODE);
}
