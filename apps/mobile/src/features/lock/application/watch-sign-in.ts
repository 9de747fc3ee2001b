import { AppState } from 'react-native';
import { onReconnect } from '../../../core/api/connectivity';
import { onReturn } from '../../../core/device/on-return';
import { askIfSignInStands, sendOwedLogouts, useSession } from '../../session/application/session';
import { useLock } from './lock';

const ASK_EVERY_MS = 30_000;

function catchUp(): void {
  if (AppState.currentState === 'background') return;
  void sendOwedLogouts();
  // An open app learns it from asking what changed.
  if (useLock.getState().phase !== 'open') askIfSignInStands();
}

/** Makes a sign-in that ended on one side end on the other, without waiting for the passcode. */
export function watchSignIn(): () => void {
  catchUp();
  const timer = setInterval(catchUp, ASK_EVERY_MS);
  const stops = [
    () => clearInterval(timer),
    onReturn(catchUp),
    onReconnect(catchUp),
    useSession.subscribe((session) => {
      if (session.status === 'signedIn' && !session.byPassword) askIfSignInStands();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
