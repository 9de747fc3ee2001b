import { removeAllSecrets } from './secrets';
import { removeAllUserFiles } from './user-files';
import { removeAllUserEntries } from './user-storage';
import { closeVault } from './vault';

const listeners = new Set<() => void>();

/** For whatever holds the user's data in memory. Modules load lazily, so this cannot clear what is on disk. */
export function onWipe(forget: () => void): void {
  listeners.add(forget);
}

/** Removes all that belongs to the user. The storage key goes first, which makes the rest unreadable. */
export async function wipeUserStorage(): Promise<void> {
  const closed = closeVault();
  for (const forget of listeners) forget();
  await closed;
  // One store that refuses must not spare the others.
  const secrets = await Promise.allSettled([removeAllSecrets()]);
  const rest = await Promise.allSettled([removeAllUserEntries(), removeAllUserFiles()]);
  for (const step of [...secrets, ...rest]) if (step.status === 'rejected') throw step.reason;
}
