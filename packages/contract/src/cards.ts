export const CARD_STATUSES = ['active', 'off', 'reorder_pending', 'closed'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export const REORDER_REASONS = ['lost', 'damaged', 'stolen', 'expired'] as const;
export type ReorderReason = (typeof REORDER_REASONS)[number];

/** Any other card can be neither switched nor reordered. */
export const isCardInUse = (status: CardStatus): boolean => status === 'active' || status === 'off';
