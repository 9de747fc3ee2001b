import { sql } from 'kysely';
import { bankToday, selectValue } from '../../core/database/connection';
import { UsageError } from '../../core/errors';
import { readCard, selectCards } from '../../features/cards/queries';
import { readTransaction } from '../../features/transactions/rows';
import { amountArgument, idArgument, lineArgument, oneOf, userNamed } from '../arguments';
import type { AddCommands } from '../office';

export const cardCommands: AddCommands = (bank, office) => {
  const card = bank.command('card').description('debit cards');
  card
    .command('add')
    .description('issue a debit card')
    .argument('<account-id>', 'a checking or savings account, from "account list"', idArgument)
    .action(async (accountId: string) => {
      const issued = office.db.insertInto('cards').values({ accountId }).returning(['id', 'userId']);
      const { id, userId } = await issued.executeTakeFirstOrThrow();
      office.print(await readCard(office.db, userId, id));
    });
  card
    .command('list <name>')
    .description("list a user's cards")
    .action(async (name: string) => {
      office.print(await selectCards(office.db, (await userNamed(office.db, name)).userId).execute());
    });
  card
    .command('stopped')
    .description('list the unexpired cards whose charges the core must decline')
    .action(async () => {
      office.print(
        await office.db
          .selectFrom('cards')
          .select(['id', 'coreId as coreCardId', 'last4', 'status'])
          .where('status', '<>', 'active')
          .where('expiresOn', '>=', await bankToday(office.db))
          .orderBy('seq')
          .execute(),
      );
    });
  card
    .command('charge')
    .description('make a purchase, which is declined unless the card is active and the money is there')
    .argument('<card-id>', 'from "card list"', idArgument)
    .requiredOption('--amount <amount>', 'the price', amountArgument)
    .requiredOption('--description <text>', 'as the customer sees it', lineArgument)
    .action(async (cardId: string, { amount, description }: { amount: string; description: string }) => {
      const id = await selectValue(office.db, sql<string>`charge_card(${cardId}, ${amount}, ${description})`);
      const owner = office.db.selectFrom('cards').select('userId').where('id', '=', cardId);
      office.print(await readTransaction(office.db, (await owner.executeTakeFirstOrThrow()).userId, id));
    });

  bank
    .command('card-order')
    .description('mail an order: closes the old card and issues its replacement')
    .argument('<id>', 'from "queue"', idArgument)
    .argument('<status>', 'mailed', oneOf(['mailed']))
    .action(async (id: string) => {
      office.print(
        await office.db
          .updateTable('cardOrders')
          .set({ status: 'mailed' })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow(() => new UsageError(`There is no card order ${id}`)),
      );
    });
};
