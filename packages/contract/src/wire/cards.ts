import { z } from 'zod';
import { CARD_STATUSES, REORDER_REASONS } from '../cards';
import { day, id, instant, listOf } from './common';
import type { EndpointTable } from './endpoint';

const orderStatus = z.enum(['requested', 'mailed']);

const card = z.object({
  id,
  userId: id,
  accountId: id,
  last4: z.string(),
  status: z.enum(CARD_STATUSES),
  expiresOn: day.describe('Its last day. After that it is declined, whatever its status'),
  orderStatus: orderStatus.nullable().describe("Of the order for this card's replacement"),
});
export type DebitCard = z.output<typeof card>;

const cardOrder = z.object({
  id,
  cardId: id,
  reason: z.enum(REORDER_REASONS),
  status: orderStatus,
  createdAt: instant,
  card,
});
export type CardOrder = z.output<typeof cardOrder>;

export const cardEndpoints = {
  'GET /cards': { summary: 'Debit cards, closed ones last', response: listOf(card) },
  'PATCH /cards/:id': {
    summary: 'Switch a card on or off',
    body: z.object({ status: z.enum(['active', 'off']) }),
    response: card,
  },
  'POST /cards/:id/reorder': {
    summary: 'Stop a card and order its replacement',
    body: z.object({ reason: z.enum(REORDER_REASONS) }),
    response: cardOrder,
    creates: { key: 'optional' },
  },
} as const satisfies EndpointTable;
