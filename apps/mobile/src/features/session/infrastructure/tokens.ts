import type { Tokens } from '@bank/contract/wire/session';
import type { TokenSource } from '../../../core/api/http-client';
import { readSecret, writeSecret } from '../../../core/storage/secrets';
import { inVault } from '../../../core/storage/vault';

let held: Tokens | undefined;

/** Through the vault's queue, so that no token is written after the wipe. */
export async function saveTokens(tokens: Tokens): Promise<void> {
  held = tokens;
  await inVault(async () => {
    await writeSecret('userId', tokens.userId);
    await writeSecret('accessToken', tokens.accessToken);
    await writeSecret('refreshToken', tokens.refreshToken);
  });
}

export async function loadTokens(): Promise<Tokens | undefined> {
  const [userId, accessToken, refreshToken] = await Promise.all([
    readSecret('userId'),
    readSecret('accessToken'),
    readSecret('refreshToken'),
  ]);
  held = userId && accessToken && refreshToken ? { userId, accessToken, refreshToken } : undefined;
  return held;
}

export function dropTokens(): Tokens | undefined {
  const dropped = held;
  held = undefined;
  return dropped;
}

export const tokenSource: TokenSource = { current: () => held, replace: saveTokens };
