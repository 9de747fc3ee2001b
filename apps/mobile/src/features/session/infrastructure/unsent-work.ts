import { ATTEMPT_PREFIX, DRAFT_PREFIX } from '../../../core/storage/entry-names';
import { userEntryNames } from '../../../core/storage/user-storage';
import type { UnsentWork } from '../domain/session';

/** It reads only the entries' names, so it needs no key and learns no account data. */
export async function findUnsentWork(): Promise<UnsentWork[]> {
  const names = await userEntryNames();
  const holds = (prefix: string) => names.some((name) => name.startsWith(prefix));
  return [
    ...(holds(DRAFT_PREFIX) ? (['drafts'] as const) : []),
    ...(holds(ATTEMPT_PREFIX) ? (['submission'] as const) : []),
  ];
}
