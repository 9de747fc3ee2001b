import { isDay, type Day } from '@bank/contract/days';
import { InvalidArgumentError } from 'commander';
import { openDatabase } from '../../core/database/connection';
import {
  publishedStatements,
  PUBLISHING_CONNECTIONS,
  publishMonth,
} from '../../features/statements/publish-month';
import { idArgument } from '../arguments';
import type { AddCommands } from '../office';
import { printStream } from '../print-stream';
import { bankAccount } from './ledger';

function monthArgument(typed: string): Day {
  const [, year = '', month = ''] = /^(\d{4})[-/.](\d\d?)$/.exec(typed.trim()) ?? [];
  const first = `${year}-${month.padStart(2, '0')}-01`;
  if (!isDay(first)) throw new InvalidArgumentError('Give a month, year first, as in 2027-03.');
  return first;
}

export const statementCommands: AddCommands = (bank, office) => {
  bank
    .command('statements')
    .description('monthly statements')
    .command('publish')
    .description("publish an ended month's statements; those already published stay as they are")
    .requiredOption('--month <YYYY-MM>', 'a month that has ended at the bank', monthArgument)
    .option('--account <id>', 'default: every account at the bank', idArgument)
    .action(async ({ month, account }: { month: Day; account?: string }) => {
      const run = { month, accountId: account };
      if (account) await bankAccount(office.db, account);
      const db = openDatabase(office.env.DATABASE_URL ?? '', PUBLISHING_CONNECTIONS);
      await publishMonth({ db, files: office.files }, run).finally(() => db.destroy());
      const summary = (count: number) => `Statements for ${month.slice(0, 7)}: ${count}`;
      await office.db.connection().execute((db) => printStream(bank, publishedStatements(db, run), summary));
    });
};
