import type { Receipt } from '@bank/contract/wire/receipts';
import { allPages } from '../../../core/api/all-pages';
import { api } from '../../../core/api/api';
import { updateCachedList, withRow, type CachedList } from '../../../core/query/cached-list';

/** The older ones are found on their transactions. */
const LATEST_FILED = 50;

async function fetchReceipts(signal: AbortSignal): Promise<Receipt[]> {
  const unfiled = await allPages((page) =>
    api.call('GET /receipts', { query: { ...page, state: ['reading', 'waiting'] }, signal }),
  );
  // Second, so that one that is filed meanwhile is in both answers and not in neither.
  const filed = await api.call('GET /receipts', { query: { state: ['filed'], limit: LATEST_FILED }, signal });
  return filed.items.reduce(withRow, unfiled);
}

/** The receipts that were sent without a transaction. */
export const receiptList: CachedList<Receipt> = {
  name: 'receipts',
  changesWith: ['receipts'],
  fetch: fetchReceipts,
};

export const showReceipt = (receipt: Receipt): void =>
  updateCachedList(receiptList, (receipts) => withRow(receipts, receipt));
