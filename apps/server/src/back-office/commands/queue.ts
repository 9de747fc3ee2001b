import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { depositColumns } from '../../features/deposits/deposits';
import { movementColumns } from '../../features/movements/queries';
import type { AddCommands } from '../office';
import { asTable } from '../table';

/** Null for a row that the feed does not know. */
const coreIdOf = (table: 'users' | 'accounts', id: string) =>
  sql<string | null>`(select core_id from ${sql.table(table)} known where known.id = ${sql.ref(id)})`;

/** Each kind oldest first, with `detail` for the operator's table. */
async function waitingItems(db: Database) {
  const movements = await db
    .selectFrom('moneyMovements')
    .select(movementColumns)
    .select([
      coreIdOf('users', 'moneyMovements.userId').as('coreCustomerId'),
      coreIdOf('accounts', 'fromAccountId').as('coreFromAccountId'),
      coreIdOf('accounts', 'toAccountId').as('coreToAccountId'),
    ])
    .where('status', '=', 'processing')
    .orderBy('seq')
    .execute();
  const deposits = await db
    .selectFrom('deposits')
    .select(depositColumns)
    .select([
      coreIdOf('users', 'deposits.userId').as('coreCustomerId'),
      coreIdOf('accounts', 'accountId').as('coreAccountId'),
    ])
    .where('status', 'in', ['submitted', 'under_review'])
    .orderBy('seq')
    .execute();
  const orders = await db
    .selectFrom('cardOrders')
    .innerJoin('cards', 'cards.id', 'cardId')
    .select(['cardOrders.id', 'cardId', 'reason', 'cardOrders.status', 'mailingAddress', 'createdAt'])
    .select([
      coreIdOf('users', 'cards.userId').as('coreCustomerId'),
      coreIdOf('accounts', 'accountId').as('coreAccountId'),
      'cards.coreId as coreCardId',
    ])
    .where('cardOrders.status', '=', 'requested')
    .orderBy('createdAt')
    .execute();
  return [
    ...movements.map((row) => {
      const { name, accountRef, phone, email } = row.payee ?? { name: `account ${row.toAccountId}` };
      const recipient = [name, accountRef, phone, email].filter(Boolean).join(', ');
      const memo = row.memo ? `, memo: ${row.memo}` : '';
      return { type: 'movement', ...row, detail: `${row.kind} of ${row.amount} to ${recipient}${memo}` };
    }),
    ...deposits.map((row) => ({
      type: 'deposit',
      ...row,
      detail: `${row.amount} to account ${row.accountId}`,
    })),
    ...orders.map((row) => ({
      type: 'card-order',
      ...row,
      detail: `card ${row.cardId}, ${row.reason}, to ${row.mailingAddress || 'no address on file'}`,
    })),
  ];
}

export const queueCommands: AddCommands = (bank, office) => {
  bank
    .command('queue')
    .description('list the movements, deposits and card orders that wait for the bank')
    .action(async () => {
      const items = await waitingItems(office.db);
      office.print(
        items,
        asTable(items.map(({ type, id, status, detail }) => ({ type, id, status, detail }))),
      );
    });
};
