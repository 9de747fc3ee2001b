import type { ReorderReason } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { useEffect } from 'react';
import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { useBankToday } from '../../../core/bank-day';
import {
  updateCachedList,
  useCachedList,
  withRow,
  wholeCachedList,
  type CachedList,
} from '../../../core/query/cached-list';
import { cardState, type HeldCard } from '../domain/card-state';

const cards: CachedList<HeldCard> = wholeCachedList('cards');

export function useCards() {
  const list = useCachedList(cards);
  const { refresh } = list;
  const isInDoubt = list.items?.some(({ isUnconfirmed }) => isUnconfirmed);
  // If the request never arrived, the bank has no change to report.
  useEffect(() => {
    if (isInDoubt) void refresh();
  }, [isInDoubt, refresh]);
  return list;
}

export const useCardState = (card: HeldCard) => cardState(card, useBankToday());

/** Shows a card only as the bank has it, or as not confirmed. */
async function showConfirmed(id: string, change: Promise<DebitCard>): Promise<void> {
  try {
    const card = await change;
    updateCachedList(cards, (list) => withRow(list, card));
  } catch (error) {
    if (error instanceof ApiError && error.outcomeUnknown)
      updateCachedList(cards, (list) =>
        list.map((card): HeldCard => (card.id === id ? { ...card, isUnconfirmed: true } : card)),
      );
    throw error;
  }
}

export const switchCard = (id: string, on: boolean) =>
  showConfirmed(
    id,
    api.call('PATCH /cards/:id', { params: { id }, body: { status: on ? 'active' : 'off' } }),
  );

export const reorderCard = (id: string, reason: ReorderReason, idempotencyKey: string) =>
  showConfirmed(
    id,
    api
      .call('POST /cards/:id/reorder', { params: { id }, body: { reason }, idempotencyKey })
      .then(({ card }) => card),
  );
