import { refusal, type Refusal } from './refusal';

export const CARD_STATUSES = ['active', 'off', 'reorder_pending', 'closed'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export const REORDER_REASONS = ['lost', 'damaged', 'stolen'] as const;
export type ReorderReason = (typeof REORDER_REASONS)[number];

/** Why a card can be neither switched nor reordered. */
export function checkCardInUse(status: CardStatus): Refusal | undefined {
  if (status === 'closed') return refusal('card_closed', 'This card is closed');
  if (status === 'reorder_pending')
    return refusal('reorder_pending', 'A replacement for this card is already on order');
  return undefined;
}
