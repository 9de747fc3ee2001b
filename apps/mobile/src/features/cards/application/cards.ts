import type { ReorderReason } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { api } from '../../../core/api/api';
import { updateCachedList, useCachedList, withRow, wholeCachedList } from '../../../core/query/cached-list';

const cards = wholeCachedList('cards');

export const useCards = () => useCachedList(cards);

/** Shows a card only as the bank has it. */
const showConfirmed = (change: Promise<DebitCard>): Promise<void> =>
  change.then((card) => updateCachedList(cards, (list) => withRow(list, card)));

export const switchCard = (id: string, on: boolean) =>
  showConfirmed(api.call('PATCH /cards/:id', { params: { id }, body: { status: on ? 'active' : 'off' } }));

export const reorderCard = (id: string, reason: ReorderReason, idempotencyKey: string) =>
  showConfirmed(
    api
      .call('POST /cards/:id/reorder', { params: { id }, body: { reason }, idempotencyKey })
      .then(({ card }) => card),
  );
