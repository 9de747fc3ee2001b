import { isCardInUse, type ReorderReason } from '@bank/contract/cards';
import { refusal } from '@bank/contract/refusal';
import type { CardOrder, DebitCard } from '@bank/contract/wire/cards';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';
import { enforce, HttpError, notFound } from '../../core/errors';

const noAddress = (outcome: string) =>
  refusal(
    'address_missing',
    `${outcome}, because the bank has no address on file. Contact the bank to add one`,
  );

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

/** Returns the order's id, and a trigger stops the card. A stolen card with nowhere to mail another gives its own id. */
export async function reorderCard(db: Database, userId: string, cardId: string, reason: ReorderReason) {
  const { status } = await readCard(db, userId, cardId);
  const owner = db.selectFrom('users').select('mailingAddress').where('id', '=', userId);
  if ((await owner.executeTakeFirstOrThrow()).mailingAddress.trim() === '' && isCardInUse(status)) {
    if (reason !== 'stolen') enforce(noAddress('No card was ordered'));
    await db.updateTable('cards').set({ status: 'closed' }).where('id', '=', cardId).execute();
    return cardId;
  }
  const order = db.insertInto('cardOrders').values({ cardId, reason }).returning('id');
  return (await order.executeTakeFirstOrThrow()).id;
}

export async function readCardOrder(db: Database, userId: string, id: string): Promise<CardOrder> {
  const order = await db
    .selectFrom('cardOrders')
    .select(['id', 'cardId', 'reason', 'status', 'createdAt'])
    .where('id', '=', id)
    // Refused only now, since a refusal inside the transaction would have opened the card again.
    .executeTakeFirstOrThrow(
      () => new HttpError(422, noAddress('The card is closed. No new one was ordered')),
    );
  return { ...order, card: await readCard(db, userId, order.cardId) };
}
