import type { Day } from '@bank/contract/days';
import type { OutsideAccountFields } from '@bank/contract/wire/accounts';
import { api } from '../../../core/api/api';
import { bankToday } from '../../../core/bank-day';
import { phoneToday } from '../../../core/i18n/dates';
import { catchUp } from '../../../core/store/catch-up';
import { useBankStore } from '../../../core/store/store';
import { useStoredList } from '../../../core/store/useStoredList';
import { deleteWithDrafts } from '../../drafts/application/deleting';

export const useAccounts = () => useStoredList('accounts');

export const useAccount = (id: string | undefined) =>
  useBankStore(({ accounts }) => accounts?.find((account) => account.id === id));

/** Today for a typed balance or row. East of the bank, the phone's own day would not have come yet. */
export const dayOfEntry = (): Day => (phoneToday() < bankToday() ? phoneToday() : bankToday());

/** Resolves to its id, once the app shows it. */
export async function addOutsideAccount(body: OutsideAccountFields, idempotencyKey: string): Promise<string> {
  const { id } = await api.call('POST /accounts', { body, idempotencyKey });
  await catchUp();
  return id;
}

export const editOutsideAccount = (id: string, body: Partial<OutsideAccountFields>): Promise<void> =>
  api.call('PATCH /accounts/:id', { params: { id }, body }).then(catchUp);

export const deleteOutsideAccount = (id: string): Promise<void> =>
  deleteWithDrafts(api.call('DELETE /accounts/:id', { params: { id } }), (row) => row.accountId === id);
