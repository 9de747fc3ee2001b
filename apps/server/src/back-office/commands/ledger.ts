import { ACCOUNT_TYPES, checkLast4, tidyLast4, type AccountType } from '@bank/contract/accounts';
import { toCents } from '@bank/contract/money';
import { checkManualAmount } from '@bank/contract/transactions';
import { Option } from 'commander';
import { bankToday, type Database } from '../../core/database/connection';
import { enforce, UsageError } from '../../core/errors';
import { openBankAccount } from '../../features/accounts/bank-accounts';
import { readAccount, selectAccounts } from '../../features/accounts/queries';
import { readTransaction } from '../../features/transactions/rows';
import { generateHistory } from '../../sandbox/history/generate';
import { isSandboxDatabase } from '../../sandbox/marker';
import {
  amountArgument,
  dayArgument,
  idArgument,
  lineArgument,
  oneOf,
  userNamed,
  wholeNumberArgument,
} from '../arguments';
import type { AddCommands } from '../office';
import { asTable } from '../table';

const MAX_GENERATED = 2_000_000;

export async function bankAccount(db: Database, id: string) {
  const account = await db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
  if (!account) throw new UsageError(`There is no account ${id}`);
  if (account.isExternal) throw new UsageError('That is an outside account, which only its owner changes');
  return account;
}

function ledgerAmount(typed: string): string {
  const amount = amountArgument(typed);
  enforce(checkManualAmount(toCents(amount)));
  return amount;
}

function last4Argument(typed: string): string {
  enforce(checkLast4(typed));
  return tidyLast4(typed);
}

export const ledgerCommands: AddCommands = (bank, office) => {
  const account = bank.command('account').description("a user's accounts");
  account
    .command('add <name>')
    .description('open an account at the bank')
    .requiredOption('--type <type>', ACCOUNT_TYPES.join(', '), oneOf(ACCOUNT_TYPES))
    .option('--balance <amount>', 'the opening balance, negative for money owed', amountArgument, '0.00')
    .option('--nickname <text>', 'the name shown in the app', lineArgument)
    .option('--last4 <digits>', 'the end of the account number', last4Argument)
    .option('--opened-on <day>', "the day of the opening balance; default: the bank's today", dayArgument)
    .action(async (name: string, options: { type: AccountType; balance: string }) => {
      const { userId } = await userNamed(office.db, name);
      office.print(await readAccount(office.db, userId, await openBankAccount(office.db, userId, options)));
    });
  account
    .command('close')
    .description('close an account at the bank: its scheduled items fail and its cards close')
    .argument('<account-id>', 'from "account list"', idArgument)
    .option('--date <day>', "default: the bank's today", dayArgument)
    .action(async (id: string, { date }: { date?: string }) => {
      const { userId, closedOn: stated } = await bankAccount(office.db, id);
      const today = await bankToday(office.db);
      const closedOn = date ?? (stated && stated < today ? stated : today);
      await office.db.updateTable('accounts').set({ closedOn }).where('id', '=', id).execute();
      office.print(await readAccount(office.db, userId, id));
    });
  account
    .command('list <name>')
    .description("list a user's accounts")
    .action(async (name: string) => {
      const accounts = await selectAccounts(office.db, (await userNamed(office.db, name)).userId).execute();
      const brief = accounts.map(
        ({ id, institution, nickname, type, last4, availableBalance, currentBalance, closedOn }) => {
          return { id, institution, nickname, type, last4, availableBalance, currentBalance, closedOn };
        },
      );
      office.print(accounts, asTable(brief));
    });

  bank
    .command('post')
    .description('add a transaction to an account at the bank')
    .argument('<account-id>', 'from "account list"', idArgument)
    .requiredOption('--amount <amount>', 'negative for a debit', ledgerAmount)
    .requiredOption('--description <text>', 'as the customer sees it', lineArgument)
    .option('--date <day>', "default: the bank's today", dayArgument)
    .option('--pending', 'hold it until "settle"')
    .action(
      async (
        accountId: string,
        options: { amount: string; description: string; date?: string; pending?: true },
      ) => {
        const { amount, description, date: postedAt, pending } = options;
        const { userId } = await bankAccount(office.db, accountId);
        const { id } = await office.db
          .insertInto('transactions')
          .values({ accountId, amount, description, postedAt, status: pending ? 'pending' : 'posted' })
          .returning('id')
          .executeTakeFirstOrThrow();
        office.print(await readTransaction(office.db, userId, id));
      },
    );

  bank
    .command('settle')
    .description('post a pending transaction')
    .argument('<transaction-id>', 'from "post --pending"', idArgument)
    .option('--amount <amount>', 'the final amount, negative for a debit', ledgerAmount)
    .option('--description <text>', 'the final description', lineArgument)
    .option('--date <day>', 'the day on which it posted', dayArgument)
    .addOption(new Option('--void', 'post it together with an equal reversal').conflicts('amount'))
    .action(
      async (id: string, options: { amount?: string; description?: string; date?: string; void?: true }) => {
        const { amount, description, date: postedAt, void: isReversed } = options;
        const { userId } = await office.db
          .updateTable('transactions')
          .set({ status: 'posted', amount, description, postedAt, isReversed })
          .where((eb) => eb.and({ id, status: 'pending' }))
          .returning('userId')
          .executeTakeFirstOrThrow(() => new UsageError(`There is no pending transaction ${id}`));
        office.print(await readTransaction(office.db, userId, id));
      },
    );

  bank
    .command('generate')
    .description('add made-up history with notes and tags (sandbox only)')
    .argument('<account-id>', 'from "account list"', idArgument)
    .requiredOption('--count <number>', 'how many transactions', wholeNumberArgument(1, MAX_GENERATED))
    .option('--seed <number>', 'the same seed gives the same history', wholeNumberArgument(0, 2 ** 32 - 1), 1)
    .action(async (accountId: string, { count, seed }: { count: number; seed: number }) => {
      if (!(await isSandboxDatabase(office.db))) throw new UsageError('"generate" works only in the sandbox');
      const { userId } = await bankAccount(office.db, accountId);
      await generateHistory(office.db, { userId, accountId, count, seed });
      office.print(await readAccount(office.db, userId, accountId));
    });

  bank
    .command('sql-url')
    .description('print the connection string, for psql')
    .action(() => office.print({ url: office.env.DATABASE_URL }, office.env.DATABASE_URL));
};
