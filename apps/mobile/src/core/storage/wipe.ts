import { dropSignIn } from '../sign-in';
import { isUnsentWork } from './entry-names';
import { removeSecrets, type SecretName } from './secrets';
import { removeUserFiles } from './user-files';
import { removeUserEntries } from './user-storage';
import { closeVault } from './vault';

async function wipe(sparedSecrets: SecretName[], spares?: (name: string) => boolean): Promise<void> {
  const closed = closeVault();
  dropSignIn();
  await closed;
  // One store that refuses must not spare the others.
  const secrets = await Promise.allSettled([removeSecrets(sparedSecrets)]);
  const rest = await Promise.allSettled([removeUserEntries(spares), removeUserFiles(spares)]);
  for (const step of [...secrets, ...rest]) if (step.status === 'rejected') throw step.reason;
}

/** Removes all that belongs to the user. The storage key goes first, which makes the rest unreadable. */
export const wipeUserStorage = (): Promise<void> => wipe([]);

/** Leaves only the work that the bank has no copy of, still encrypted, and whose it is. */
export const wipeAllButUnsent = (): Promise<void> => wipe(['storageKey', 'userId'], isUnsentWork);
