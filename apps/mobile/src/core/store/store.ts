import type { Transaction } from '@bank/contract/wire/transactions';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { perSignIn } from '../sign-in';
import { NO_HOLDINGS, type Holdings } from './holdings';

interface State extends Holdings {
  /** False until the phone's saved rows have been read. */
  restored: boolean;
  /** Why the latest request for changes failed. */
  error: Error | null;
}

/** The one copy of each account, tag and transaction, which every screen reads. */
export const bankStore = perSignIn(() =>
  createStore<State>(() => ({ ...NO_HOLDINGS, restored: false, error: null })),
);

export const useBankStore = <Slice>(select: (state: State) => Slice): Slice => useStore(bankStore(), select);

export const useRow = (id: string): Transaction | undefined => useBankStore(({ rows }) => rows.get(id));

/**
 * Call it before a request, and give the answer's rows to the function that it returns. A row that the store has
 * had news of meanwhile is left alone, since the answer may be the older of the two; the result is then false.
 */
export function expectRows(): (answered: Transaction[]) => boolean {
  const store = bankStore();
  const before = store.getState().rows;
  return (answered) => {
    const { accounts, named, rows: held } = store.getState();
    const rows = new Map(held);
    const isGone = ({ id, accountId }: Transaction) =>
      !rows.has(id) && (named.has(id) || accounts?.every((account) => account.id !== accountId));
    const current = answered.filter((row) => rows.get(row.id) === before.get(row.id) && !isGone(row));
    for (const row of current) rows.set(row.id, replaceEqualDeep(rows.get(row.id), row));
    // New rows make every open list and total be worked out again.
    if (current.some(({ id }) => rows.get(id) !== held.get(id))) store.setState({ rows });
    return current.length === answered.length;
  };
}
