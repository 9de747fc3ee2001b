import type { ReorderReason } from '@bank/contract/cards';
import type { CardOrder, DebitCard } from '@bank/contract/wire/cards';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { notFound } from '../../core/errors';

export const selectCards = (db: Database, userId: string) =>
  db
    .selectFrom('cards')
    .leftJoin('cardOrders', 'cardOrders.cardId', 'cards.id')
    .select(['cards.id', 'userId', 'accountId', 'last4', 'cards.status', 'expiresOn'])
    .select('cardOrders.status as orderStatus')
    .where('userId', '=', userId)
    .orderBy(sql`cards.status = 'closed'`)
    .orderBy('seq');

export const readCard = (db: Database, userId: string, id: string): Promise<DebitCard> =>
  selectCards(db, userId)
    .where('cards.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Card'));

/** A trigger refuses a card that is closed or on order. */
export const switchCard = (db: Database, userId: string, id: string, status: 'active' | 'off') =>
  inTransaction(db, async (db) => {
    await db
      .updateTable('cards')
      .set({ status })
      .where((eb) => eb.and({ id, userId }))
      .execute();
    return readCard(db, userId, id);
  });

/** Returns the order's id. A trigger stops the card. */
export async function reorderCard(db: Database, userId: string, cardId: string, reason: ReorderReason) {
  await readCard(db, userId, cardId);
  const order = db.insertInto('cardOrders').values({ cardId, reason }).returning('id');
  return (await order.executeTakeFirstOrThrow()).id;
}

export async function readCardOrder(db: Database, userId: string, id: string): Promise<CardOrder> {
  const order = await db
    .selectFrom('cardOrders')
    .select(['id', 'cardId', 'reason', 'status', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Card order'));
  return { ...order, card: await readCard(db, userId, order.cardId) };
}
