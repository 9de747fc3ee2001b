import type { Tokens } from '@bank/contract/wire/session';
import { create } from 'zustand';
import { api, cancelSignedInCalls, onApiError } from '../../../core/api/api';
import { createVault, openVault } from '../../../core/storage/vault';
import { wipeUserStorage } from '../../../core/storage/wipe';
import { dropTokens, loadTokens, saveTokens } from '../infrastructure/tokens';

export type EndReason = 'expired' | 'revoked';

export type Session =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: EndReason }
  | { status: 'signedIn'; userId: string };

export const useSession = create<Session>(() => ({ status: 'starting' }));

const become = (session: Session) => useSession.setState(session, true);

export async function restoreSession(): Promise<void> {
  const [tokens, hasVault] = await Promise.all([loadTokens(), openVault()]);
  if (tokens && hasVault) become({ status: 'signedIn', userId: tokens.userId });
  else await signOut();
}

export async function beginSession(tokens: Tokens): Promise<void> {
  await wipeUserStorage();
  await createVault();
  await saveTokens(tokens);
  become({ status: 'signedIn', userId: tokens.userId });
}

export async function signOut(reason?: EndReason): Promise<void> {
  const tokens = dropTokens();
  cancelSignedInCalls();
  become({ status: 'signedOut', reason });
  if (tokens)
    api.call('POST /auth/logout', { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  await wipeUserStorage();
}

onApiError((error) => {
  if (error.endsSignIn) void signOut(error.code === 'session_expired' ? 'expired' : 'revoked');
});
