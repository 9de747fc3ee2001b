import type { Transaction } from '@bank/contract/wire/transactions';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../../core/api/api';
import { listOptions } from '../../../core/query/cached-list';
import { useAccounts } from '../../accounts/application/accounts';
import { recentList } from '../../transactions/application/recent';
import { photosOf } from '../domain/kept-photo';
import { dropKeptPhotos, keepListing, restoreKeptPhotos, keptPhotos } from '../infrastructure/kept-photos';

/** Undefined until every account's rows are known. */
const allRows = (lists: { data: Transaction[] | undefined }[]) =>
  lists.every(({ data }) => data) ? lists.flatMap(({ data }) => data ?? []) : undefined;

async function tidy(rows: Transaction[]): Promise<void> {
  const counts = new Map(rows.map(({ id, attachmentCount }) => [id, attachmentCount]));
  await dropKeptPhotos(({ transactionId }) => !counts.has(transactionId));
  const { kept } = keptPhotos().getState();
  for (const id of new Set(kept.map(({ transactionId }) => transactionId))) {
    if (photosOf(kept, id).length <= (counts.get(id) ?? 0)) continue;
    // A row only counts its photos, so the bank has to say which one went.
    const detail = await api.call('GET /transactions/:id', { params: { id } }).catch(() => undefined);
    if (detail) await keepListing(id, detail.attachments);
  }
}

/** Keeps photos only for the transactions that can be read offline, so that a delete made anywhere reaches them. */
export function useTidyKeptPhotos(): void {
  const accounts = useAccounts().items;
  const rows = useQueries({
    queries: (accounts ?? []).map(({ id }) => ({ ...listOptions(recentList(id)), enabled: false })),
    combine: allRows,
  });
  const known = accounts !== undefined;
  useEffect(() => void (known && rows ? tidy(rows) : restoreKeptPhotos()), [known, rows]);
}
