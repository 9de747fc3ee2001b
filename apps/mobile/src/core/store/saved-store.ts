import { MAX_RECENT_ROWS_PER_ACCOUNT } from '@bank/contract/changes';
import { newestFirst, type Place } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { connectivity } from '../api/connectivity';
import { oneAtATime } from '../one-at-a-time';
import { queryClient } from '../query/query-client';
import { perSignIn } from '../sign-in';
import { dropCopies, readCopy, saveCopy } from '../storage/saved-copies';
import { ALL_LEFT_OUT, isRecent, NO_HOLDINGS, placeOf, type Holdings } from './holdings';
import { isOldCopy, readOldHead, readOldRows } from './old-copies';
import { bankStore } from './store';

// A file for each account's recent rows, so that a note rewrites only those, and a head for the rest.
export type Head = Omit<Holdings, 'rows' | 'firstLeftOut' | 'named'>;
export interface AccountRows {
  rows: Transaction[];
  firstLeftOut?: Place;
}

const HEAD = 'store';
const ROWS = 'rows:';
const WORTH_SAVING = ['rows', 'versions', 'updatedAt'] as const;

const disk = perSignIn((signIn) => ({ signIn, inTurn: oneAtATime(), holds: NO_HOLDINGS }));

/** Fills the store from the phone, once per sign-in. Accounts come first, for Home. */
export const restoreStore = perSignIn(async () => {
  const [store, saved] = [bankStore(), disk()];
  const head = (await readCopy<Head>(HEAD)) ?? (await readOldHead());
  store.setState(head);
  const rows = new Map<string, Transaction>();
  const held: Holdings = { ...NO_HOLDINGS, ...head, rows, firstLeftOut: {} };
  for (const { id } of head.accounts ?? []) {
    const file = await readCopy<AccountRows>(ROWS + id);
    if (!file) held.cursor = undefined;
    const account = file ?? (await readOldRows(id)) ?? { rows: [], firstLeftOut: ALL_LEFT_OUT };
    for (const row of account.rows) rows.set(row.id, row);
    held.firstLeftOut[id] = account.firstLeftOut;
  }
  if (held.cursor) saved.holds = held;
  store.setState({ ...held, restored: true });
});

function accountsThatDiffer(saved: Holdings, held: Holdings): string[] {
  const differing = new Set<string>();
  for (const row of held.rows.values()) if (saved.rows.get(row.id) !== row) differing.add(row.accountId);
  for (const row of saved.rows.values()) if (!held.rows.has(row.id)) differing.add(row.accountId);
  const known = new Set(saved.accounts?.map(({ id }) => id));
  return (held.accounts ?? [])
    .map(({ id }) => id)
    .filter((id) => differing.has(id) || !known.has(id) || saved.firstLeftOut[id] !== held.firstLeftOut[id]);
}

function recentRowsOf(held: Holdings, accountId: string): AccountRows {
  const rows = [...held.rows.values()]
    .filter((row) => row.accountId === accountId && isRecent(held, row))
    .sort(newestFirst);
  const [surplus] = rows.splice(MAX_RECENT_ROWS_PER_ACCOUNT);
  return {
    rows,
    firstLeftOut: surplus ? placeOf(surplus) : held.firstLeftOut[accountId],
  };
}

/** Writes what changed. The cursor goes last, so after a kill or a full disk the bank sends the same changes again. */
export function saveStore(): Promise<void> {
  const [store, saved] = [bankStore(), disk()];
  const save = async () => {
    if (saved.signIn.ended) return;
    const held = store.getState();
    if (WORTH_SAVING.every((part) => held[part] === saved.holds[part])) return;
    for (const id of accountsThatDiffer(saved.holds, held)) await saveCopy(ROWS + id, recentRowsOf(held, id));
    const { cursor, updatedAt, versions, lastSeq, accounts, tags } = held;
    await saveCopy(HEAD, { cursor, updatedAt, versions, lastSeq, accounts, tags } satisfies Head);
    if (accounts !== saved.holds.accounts) {
      const wanted = new Set(accounts?.map(({ id }) => ROWS + id));
      await dropCopies((name) => isOldCopy(name) || (name.startsWith(ROWS) && !wanted.has(name)));
    }
    saved.holds = held;
  };
  return saved.inTurn(save).catch(() => undefined);
}

/** Drops the bank's answers, and their saved copies too unless the phone is offline and could not replace them. */
export async function forgetAnswers(): Promise<void> {
  if (connectivity.getState().online) {
    bankStore().setState({ ...NO_HOLDINGS, restored: true, error: null }, true);
    await saveStore();
    await dropCopies(() => true).catch(() => undefined);
  }
  queryClient.removeQueries();
}
