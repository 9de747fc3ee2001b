import type { Account, OutsideAccountFields } from '@bank/contract/wire/accounts';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import {
  refreshCachedList,
  updateCachedList,
  useCachedList,
  withRow,
  wholeCachedList,
} from '../../../core/query/cached-list';

const accounts = wholeCachedList('accounts');

export const useAccounts = () => useCachedList(accounts);

export const useAccount = (id: string | undefined) =>
  useAccounts().items?.find((account) => account.id === id);

export const refreshAccounts = () => refreshCachedList(accounts);

function show(change: (list: Account[]) => Account[]): void {
  updateCachedList(accounts, change);
  // Other accounts may share an institution that has just changed.
  void refreshAccounts();
}

export async function addOutsideAccount(body: OutsideAccountFields, idempotencyKey: string): Promise<void> {
  const added = await api.call('POST /accounts', { body, idempotencyKey });
  show((list) => withRow(list, added));
}

export async function editOutsideAccount(id: string, body: Partial<OutsideAccountFields>): Promise<void> {
  const edited = await api.call('PATCH /accounts/:id', { params: { id }, body });
  show((list) => withRow(list, edited));
}

export async function deleteOutsideAccount(id: string): Promise<void> {
  await api.call('DELETE /accounts/:id', { params: { id } }).catch(unlessAlreadyGone);
  show((list) => list.filter((account) => account.id !== id));
}
