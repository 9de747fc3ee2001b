import type { Payee, PayeeFields } from '@bank/contract/wire/payees';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { updateCachedList, useCachedList, withRow, wholeCachedList } from '../../../core/query/cached-list';

const payees = wholeCachedList('payees');

export const usePayees = () => useCachedList(payees);

const addedListeners = new Set<(payee: Payee) => void>();

/** So that the form which asked for a new payee can choose it. */
export function onPayeeAdded(listener: (payee: Payee) => void): () => void {
  addedListeners.add(listener);
  return () => addedListeners.delete(listener);
}

const show = (payee: Payee) => updateCachedList(payees, (list) => withRow(list, payee));

export async function addPayee(body: PayeeFields, idempotencyKey: string): Promise<Payee> {
  const payee = await api.call('POST /payees', { body, idempotencyKey });
  show(payee);
  for (const listener of addedListeners) listener(payee);
  return payee;
}

export async function editPayee(id: string, body: Partial<PayeeFields>): Promise<void> {
  show(await api.call('PATCH /payees/:id', { params: { id }, body }));
}

export async function deletePayee(id: string): Promise<void> {
  await api.call('DELETE /payees/:id', { params: { id } }).catch(unlessAlreadyGone);
  updateCachedList(payees, (list) => list.filter((payee) => payee.id !== id));
}
