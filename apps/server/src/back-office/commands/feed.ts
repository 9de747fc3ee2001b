import type { Command } from 'commander';
import { openDatabase } from '../../core/database/connection';
import { instantAtBank } from '../../core/database/instants';
import { UsageError } from '../../core/errors';
import { importFile, type ImportRun } from '../../features/feed/import-file';
import { accounts } from '../../features/feed/kinds/accounts';
import { cards } from '../../features/feed/kinds/cards';
import { customers } from '../../features/feed/kinds/customers';
import { statements } from '../../features/feed/kinds/statements';
import { transactions } from '../../features/feed/kinds/transactions';
import { reconcile } from '../../features/feed/reconcile';
import { oneOf } from '../arguments';
import { takingFeedFile, withFeedFile } from '../feed-file';
import type { AddCommands } from '../office';
import { instantArgument } from '../version-arguments';

const IMPORTERS = {
  customers: (run: ImportRun) => importFile(run, 'customers', customers),
  accounts: (run: ImportRun) => importFile(run, 'accounts', accounts),
  transactions: (run: ImportRun) => importFile(run, 'transactions', transactions),
  cards: (run: ImportRun) => importFile(run, 'cards', cards),
  statements: (run: ImportRun) => importFile(run, 'statements', statements),
};
type Kind = keyof typeof IMPORTERS;
const KINDS = Object.keys(IMPORTERS) as Kind[];

/** A step holds one, and storing its file takes another for a moment. */
const STEP_CONNECTIONS = 6;

const CLOCK_SKEW_MS = 5 * 60_000;

interface ImportOptions {
  dryRun?: boolean;
  asOf?: string;
}

export const feedCommands: AddCommands = (bank, office) => {
  takingFeedFile(
    bank.command('import').argument('<kind>', KINDS.join(', '), oneOf(KINDS)),
    'CSV with a header',
  )
    .description("load a file from the bank's core system; it can be sent again")
    .option('--dry-run', 'check and count, and change nothing')
    .option('--as-of <instant>', 'when its values were true; default: its modification time', instantArgument)
    .action(
      async (kind: Kind, path: string, { dryRun = false, asOf: typed }: ImportOptions, command: Command) => {
        const { files, dataKey } = office;
        const pool = openDatabase(office.env.DATABASE_URL ?? '', STEP_CONNECTIONS);
        const counts = await withFeedFile(office, command, path, async (desk, modifiedAt) => {
          const asOf = typed ? await instantAtBank(desk.db, typed) : modifiedAt;
          // Its values would outrank every later file's.
          if (Date.parse(asOf) > Date.now() + CLOCK_SKEW_MS)
            throw new UsageError(`The file's time, ${asOf}, is in the future. Give the right one in --as-of`);
          return IMPORTERS[kind]({ ...desk, pool, files, dataKey, asOf, dryRun });
        }).finally(() => pool.destroy());
        const summary = `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged`;
        office.print(counts, dryRun ? `Dry run, so nothing was written: ${summary}` : summary);
      },
    );

  takingFeedFile(bank.command('reconcile'), 'CSV of account_id, date and balance')
    .description("list the accounts whose posted balance at a day's end differs from the core's")
    .action(async (path: string, _options, command: Command) => {
      const { compared, differences } = await withFeedFile(office, command, path, reconcile);
      if (differences.length === 0) return office.print([], `Balances compared: ${compared}. All agree`);
      office.print(differences);
      throw new UsageError(`Balances that differ: ${differences.length} of ${compared}`);
    });
};
