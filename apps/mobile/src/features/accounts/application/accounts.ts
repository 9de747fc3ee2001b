import type { OutsideAccountFields } from '@bank/contract/wire/accounts';
import { api } from '../../../core/api/api';
import { catchUp } from '../../../core/store/catch-up';
import { useBankStore } from '../../../core/store/store';
import { useStoredList } from '../../../core/store/useStoredList';
import { deleteWithDrafts } from '../../drafts/application/deleting';

export const useAccounts = () => useStoredList('accounts');

export const useAccount = (id: string | undefined) =>
  useBankStore(({ accounts }) => accounts?.find((account) => account.id === id));

export const addOutsideAccount = (body: OutsideAccountFields, idempotencyKey: string): Promise<void> =>
  api.call('POST /accounts', { body, idempotencyKey }).then(catchUp);

export const editOutsideAccount = (id: string, body: Partial<OutsideAccountFields>): Promise<void> =>
  api.call('PATCH /accounts/:id', { params: { id }, body }).then(catchUp);

export const deleteOutsideAccount = (id: string): Promise<void> =>
  deleteWithDrafts(api.call('DELETE /accounts/:id', { params: { id } }), (row) => row.accountId === id);
