import { dropSignIn } from '../sign-in';
import { removeAllSecrets } from './secrets';
import { removeAllUserFiles } from './user-files';
import { removeAllUserEntries } from './user-storage';
import { closeVault } from './vault';

/** Removes all that belongs to the user. The storage key goes first, which makes the rest unreadable. */
export async function wipeUserStorage(): Promise<void> {
  const closed = closeVault();
  dropSignIn();
  await closed;
  // One store that refuses must not spare the others.
  const secrets = await Promise.allSettled([removeAllSecrets()]);
  const rest = await Promise.allSettled([removeAllUserEntries(), removeAllUserFiles()]);
  for (const step of [...secrets, ...rest]) if (step.status === 'rejected') throw step.reason;
}
