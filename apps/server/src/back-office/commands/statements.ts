import { isDay, type Day } from '@bank/contract/days';
import { firstOfMonth } from '@bank/contract/statements';
import { InvalidArgumentError } from 'commander';
import { bankToday } from '../../core/database/connection';
import { UsageError } from '../../core/errors';
import { withStagedFiles } from '../../core/files/staging';
import { publishStatement } from '../../features/statements/publish';
import { idArgument } from '../arguments';
import type { AddCommands } from '../office';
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
      const { db, files } = office;
      if (month >= firstOfMonth(await bankToday(db)))
        throw new UsageError(`${month.slice(0, 7)} has not ended at the bank yet`);
      const accounts = account
        ? [await bankAccount(db, account)]
        : await db
            .selectFrom('accounts')
            .select('id')
            .where('isExternal', '=', false)
            .orderBy('seq')
            .execute();
      const published = [];
      // Each commits by itself, so a run that is interrupted carries on when repeated.
      for (const { id } of accounts)
        published.push(
          await withStagedFiles({ db, files }, (stage) => publishStatement(db, stage, id, month)),
        );
      office.print(published);
    });
};
