import type { ReorderReason } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { api } from '../../../core/api/api';
import {
  refreshCachedList,
  updateCachedList,
  useCachedList,
  withRow,
  wholeCachedList,
} from '../../../core/query/cached-list';

const cards = wholeCachedList('cards');

export const useCards = () => useCachedList(cards);

/** Shows a card only as the bank has it. After a failure that is unknown, so the list is fetched again. */
async function showConfirmed(change: Promise<DebitCard>): Promise<void> {
  try {
    const card = await change;
    updateCachedList(cards, (list) => withRow(list, card));
  } catch (error) {
    void refreshCachedList(cards);
    throw error;
  }
}

export const switchCard = (id: string, on: boolean) =>
  showConfirmed(api.call('PATCH /cards/:id', { params: { id }, body: { status: on ? 'active' : 'off' } }));

export const reorderCard = (id: string, reason: ReorderReason, idempotencyKey: string) =>
  showConfirmed(
    api
      .call('POST /cards/:id/reorder', { params: { id }, body: { reason }, idempotencyKey })
      .then(({ card }) => card),
  );
