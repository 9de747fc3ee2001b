import type { Database } from '../../core/database/connection';
import { depositColumns } from '../../features/deposits/deposits';
import { movementColumns } from '../../features/movements/queries';
import type { AddCommands } from '../office';
import { asTable } from '../table';

/** Each kind oldest first, with `detail` for the operator's table. */
async function waitingItems(db: Database) {
  const movements = await db
    .selectFrom('moneyMovements')
    .select(movementColumns)
    .where('status', '=', 'processing')
    .orderBy('seq')
    .execute();
  const deposits = await db
    .selectFrom('deposits')
    .select(depositColumns)
    .where('status', 'in', ['submitted', 'under_review'])
    .orderBy('seq')
    .execute();
  const orders = await db
    .selectFrom('cardOrders')
    .select(['id', 'cardId', 'reason', 'status', 'mailingAddress', 'createdAt'])
    .where('status', '=', 'requested')
    .orderBy('createdAt')
    .execute();
  return [
    ...movements.map((row) => {
      const { name, accountRef, phone, email } = row.payee ?? { name: `account ${row.toAccountId}` };
      const recipient = [name, accountRef, phone, email].filter(Boolean).join(', ');
      return { type: 'movement', ...row, detail: `${row.kind} of ${row.amount} to ${recipient}` };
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
