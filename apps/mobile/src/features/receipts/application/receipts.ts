import type { Receipt } from '@bank/contract/wire/receipts';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { hasCode } from '../../../core/api/api-error';
import { useOnline } from '../../../core/api/connectivity';
import { useCachedList } from '../../../core/query/cached-list';
import { refreshEverything } from '../../../core/query/query-client';
import { catchUp } from '../../../core/store/catch-up';
import { useAppHidden } from '../../lock/application/app-hidden';
import { receiptList, showReceipt } from '../../photos/application/receipt-list';
import { useIsWanted } from '../../photos/application/removals';
import { useUnsentPhotos } from '../../photos/application/usePhotos';

const WHILE_READING_MS = 2000;

export const isBeingRead = ({ state }: Receipt) => state === 'reading';

/** Reading takes seconds, and the user is likely to be watching. */
function useWatchReading(receipts: Receipt[] = []): void {
  const hidden = useAppHidden();
  useQuery({
    queryKey: ['receiptsBeingRead'],
    queryFn: () => catchUp().then(() => null),
    enabled: useOnline() && !hidden && receipts.some(isBeingRead),
    refetchInterval: WHILE_READING_MS,
    notifyOnChangeProps: [],
  });
}

const timeOf = ({ filedAt, createdAt }: Receipt) => Date.parse(filedAt ?? createdAt);

/** Each group has the latest first. */
export function useReceipts() {
  const { items, ...state } = useCachedList(receiptList);
  useWatchReading(items);
  const receipts = (items ?? []).filter(useIsWanted()).sort((a, b) => timeOf(b) - timeOf(a));
  return {
    ...state,
    loaded: items !== undefined,
    unsent: useUnsentPhotos(undefined, items),
    unfiled: receipts.filter((receipt) => receipt.state !== 'filed'),
    filed: receipts.filter((receipt) => receipt.state === 'filed'),
  };
}

/** Null takes it back. */
export async function fileReceipt(id: string, transactionId: string | null): Promise<Receipt> {
  try {
    const receipt = await api.call('PATCH /receipts/:id', { params: { id }, body: { transactionId } });
    showReceipt(receipt);
    return receipt;
  } catch (error) {
    // A charge that was on offer has been deleted since.
    if (hasCode(error, 'not_found')) void refreshEverything();
    throw error;
  }
}
