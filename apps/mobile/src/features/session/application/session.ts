import type { Tokens } from '@bank/contract/wire/session';
import { api, onApiError } from '../../../core/api/api';
import type { EndReason } from '../domain/session';
import { sessionMachine } from '../infrastructure/phone';

export { sendOwedLogouts } from '../infrastructure/logout';
export { useSession } from '../infrastructure/phone';

export const resumeSession = (): Promise<void> => sessionMachine.resume();

export const beginSession = (tokens: Tokens): Promise<void> => sessionMachine.begin(tokens);

/** The wipe: for signing out, the fifth wrong passcode, and a sign-in that was ended from elsewhere. */
export const signOut = (reason?: EndReason): Promise<void> => sessionMachine.signOut(reason);

/** Any signed-in call would do: it is the refusal that ends the sign-in here. */
export function askIfSignInStands(): void {
  if (sessionMachine.tokens()) api.call('GET /me').catch(() => undefined);
}

export function watchForEndedSignIn(): void {
  onApiError((error) => {
    if (!error.endsSignIn) return;
    if (error.code === 'session_expired') void sessionMachine.lapse();
    else void signOut(error.body.reason === 'credentials_changed' ? 'credentialsChanged' : 'revoked');
  });
}
