import type { Attachment, Transaction } from '@bank/contract/wire/transactions';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../../core/api/api';
import { useSavedRows } from './recent';
import { changeRow, findRow, transactionKeys } from './row-cache';

/** `attachments` is undefined while the row is only known from a list. */
export type ShownTransaction = Transaction & { attachments?: Attachment[] };

/** Shows the list's copy at once, and then the bank's. */
export function useTransaction(id: string) {
  const { data, dataUpdatedAt, error, refetch } = useQuery<ShownTransaction>({
    queryKey: transactionKeys.detail(id),
    queryFn: ({ signal }) => api.call('GET /transactions/:id', { params: { id }, signal }),
    initialData: () => findRow(id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });

  // What the bank says of this row is news to the lists too.
  useEffect(() => {
    if (!data?.attachments) return;
    const { attachments: _photos, ...fresh } = data;
    if (JSON.stringify(fresh) !== JSON.stringify(findRow(id) ?? fresh)) changeRow(id, fresh);
  }, [id, data]);

  // Opened from outside any list, the row may still be among the saved ones, which nothing has read yet.
  const saved = useSavedRows(data?.accountId);
  const row: ShownTransaction | undefined = data ?? saved.lists.flat().find((other) => other?.id === id);
  return {
    row,
    updatedAt: dataUpdatedAt || saved.updatedAt,
    error: saved.restoring && !row ? null : error,
    refresh: refetch,
  };
}
