import type { Deposit, DepositRequest } from '@bank/contract/wire/deposits';
import { allPages } from '../../../core/api/all-pages';
import { api } from '../../../core/api/api';
import { answerError } from '../../../core/api/api-error';
import { i18n } from '../../../core/i18n/i18n';
import { updateCachedList, useCachedList, withRow, type CachedList } from '../../../core/query/cached-list';
import { withPlainCopy } from '../../../core/storage/plain-copies';
import { createSubmission } from '../../submissions/application/submission';
import { useRepeatCheck } from '../../submissions/application/useRepeatCheck';
import {
  readSavedPhotos,
  removeSavedPhotos,
  savePhotos,
  type CheckPhotos,
} from '../infrastructure/check-photos';

const deposits: CachedList<Deposit> = {
  name: 'deposits',
  changesWith: ['deposits'],
  fetch: (signal) => allPages((query) => api.call('GET /deposits', { query, signal })),
};

export const useDeposits = () => useCachedList(deposits);

/** If the bank does not hear of it, the notice simply stays. */
export async function markRejectionSeen(id: string): Promise<void> {
  const seen = await api.call('POST /deposits/:id/seen', { params: { id } }).catch(() => undefined);
  if (seen) updateCachedList(deposits, (list) => withRow(list, seen));
}

export const useDepositRepeatCheck = ({ accountId, amount }: DepositRequest) =>
  useRepeatCheck(
    'deposit',
    (query) => api.call('GET /deposits', { query }),
    (items) =>
      items.find(
        (item) => item.accountId === accountId && item.amount === amount && item.status !== 'rejected',
      )?.submittedAt,
  );

export const depositSubmission = createSubmission<DepositRequest, Deposit>({
  name: 'deposit',
  kindOf: () => 'deposit',
  async send({ key, request }, showProgress) {
    const photos = await readSavedPhotos();
    // What the bank would answer to a request without them.
    if (!photos) throw answerError(422, { code: 'image_missing', message: i18n.t('deposits.photosGone') });
    showProgress(0);
    return withPlainCopy('check-front.jpg', photos.front, (front) =>
      withPlainCopy('check-back.jpg', photos.back, (back) =>
        api.call('POST /deposits', {
          body: request,
          files: { front: { uri: front }, back: { uri: back } },
          idempotencyKey: key,
          onProgress: (sent, total) => total && showProgress(sent / total),
        }),
      ),
    );
  },
  lookUp: async (idempotencyKey) => (await api.call('GET /deposits', { query: { idempotencyKey } })).items[0],
  voidKey: (idempotencyKey) => api.call('POST /deposits/void-key', { body: { idempotencyKey } }),
  onMade: (deposit) =>
    updateCachedList(deposits, (list) => [deposit, ...list.filter(({ id }) => id !== deposit.id)]),
  removeFiles: removeSavedPhotos,
});

export const submitDeposit = (request: DepositRequest, photos: CheckPhotos): Promise<void> =>
  depositSubmission.submit(request, () => savePhotos(photos));
