import type { Tokens } from '@bank/contract/wire/session';
import { onApiError } from '../../../core/api/api';
import type { EndReason } from '../domain/session';
import { sessionMachine } from '../infrastructure/phone';

export { useSession } from '../infrastructure/phone';

export const resumeSession = (): Promise<void> => sessionMachine.resume();

export const beginSession = (tokens: Tokens): Promise<void> => sessionMachine.begin(tokens);

/** The wipe: for signing out, the fifth wrong passcode, and a sign-in that was ended from elsewhere. */
export const signOut = (reason?: EndReason): Promise<void> => sessionMachine.signOut(reason);

export function watchForEndedSignIn(): void {
  onApiError((error) => {
    if (error.endsSignIn)
      void (error.code === 'session_expired' ? sessionMachine.lapse() : signOut('revoked'));
  });
}
