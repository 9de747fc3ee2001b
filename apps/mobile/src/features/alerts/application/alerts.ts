import type { AlertFields, BalanceAlert } from '@bank/contract/wire/alerts';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { updateCachedList, useCachedList, withRow, wholeCachedList } from '../../../core/query/cached-list';

const alerts = wholeCachedList('alerts');

export const useAlerts = () => useCachedList(alerts);

export async function addAlert(body: AlertFields, idempotencyKey: string): Promise<BalanceAlert> {
  const added = await api.call('POST /alerts', { body, idempotencyKey });
  updateCachedList(alerts, (list) => withRow(list, added));
  return added;
}

export async function editAlert(id: string, body: Partial<AlertFields>): Promise<void> {
  const edited = await api.call('PATCH /alerts/:id', { params: { id }, body });
  updateCachedList(alerts, (list) => withRow(list, edited));
}

export async function deleteAlert(id: string): Promise<void> {
  await api.call('DELETE /alerts/:id', { params: { id } }).catch(unlessAlreadyGone);
  updateCachedList(alerts, (list) => list.filter((alert) => alert.id !== id));
}
