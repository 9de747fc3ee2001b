import { toCents } from '@bank/contract/money';
import { checkPart, checkPartsFit } from '@bank/contract/parts';
import type { Database } from '../../core/database/connection';
import { enforce, HttpError, notFound } from '../../core/errors';

/** Changes the parts of some of a row's tags, by tag id. It must run in a transaction. */
export async function setParts(
  db: Database,
  userId: string,
  transactionId: string,
  changes: Map<string, string | null>,
): Promise<void> {
  // The locks keep the amount and the other parts as they are until this commits.
  const { amount } = await db
    .selectFrom('transactions')
    .select('amount')
    .where((eb) => eb.and({ id: transactionId, userId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('Transaction'));
  const links = await db
    .selectFrom('transactionTags')
    .select(['tagId', 'part'])
    .where('transactionId', '=', transactionId)
    .forUpdate()
    .execute();

  const parts = new Map(links.map(({ tagId, part }) => [tagId, part]));
  for (const [tagId, part] of changes) {
    if (!parts.has(tagId))
      throw new HttpError(404, { code: 'not_found', message: 'That tag is not on this transaction' });
    if (part !== null) enforce(checkPart(toCents(part)));
    parts.set(tagId, part);
  }
  const typed = [...parts.values()].filter((part) => part !== null);
  enforce(checkPartsFit(toCents(amount), typed.map(toCents)));

  // The user has seen any parts that shrank, so those now stand as if typed.
  for (const [tagId, part] of parts) {
    if (part === null && !changes.has(tagId)) continue;
    await db
      .updateTable('transactionTags')
      .set({ part, shrunkFrom: null })
      .where((eb) => eb.and({ transactionId, tagId }))
      .execute();
  }
}
