import { Command, CommanderError } from 'commander';
import pg from 'pg';
import type { Environment } from '../core/config';
import { openDataKey, type DataKey } from '../core/data-key';
import { openDatabase, type Database } from '../core/database/connection';
import { errorCode, HttpError, UsageError } from '../core/errors';
import { openFileStore } from '../core/files/store';
import { toHttpError } from '../core/http/error-answers';
import { runningSandboxSettings } from '../sandbox/data-dir';
import { commandGroups } from './commands';
import type { Office } from './office';
import { asTable } from './table';

interface Output {
  writeOut: (text: string) => void;
  writeErr: (text: string) => void;
}

const terminal: Output = {
  writeOut: (text) => process.stdout.write(text),
  writeErr: (text) => process.stderr.write(text),
};

const UNDEFINED_TABLE = '42P01';

function explain(error: unknown): string {
  if (errorCode(error) === UNDEFINED_TABLE)
    return 'This database is empty or from an earlier release. Start the server once to bring it up to date';
  if (error instanceof UsageError || error instanceof HttpError || error instanceof pg.DatabaseError)
    return error.message;
  if (toHttpError(error)?.status === 503) return 'The database is not reachable';
  throw error;
}

/** Runs one back-office command and returns its exit code. It opens the database itself, unless it is lent one. */
export async function runBank(
  args: string[],
  env: Environment,
  output = terminal,
  lent?: Database,
): Promise<number> {
  const bank = new Command('bank')
    .description('The back office. Uses DATABASE_URL if set, else the running sandbox under DATA_DIR.')
    .option('--json', 'print the affected row or list as JSON')
    .configureOutput(output)
    .exitOverride();
  let db: Database | undefined;
  let dataKey: DataKey;
  const office: Office = {
    get env() {
      return env.DATABASE_URL ? env : { ...env, ...runningSandboxSettings(env) };
    },
    get db() {
      return lent ?? (db ??= openDatabase(this.env.DATABASE_URL ?? ''));
    },
    get files() {
      return openFileStore(this.env);
    },
    get dataKey() {
      return dataKey;
    },
    print: (result, text) =>
      output.writeOut(`${bank.opts().json ? JSON.stringify(result) : (text ?? asTable(result))}\n`),
  };
  bank.hook('preAction', async () => {
    dataKey = await openDataKey(office.db, office.env);
  });
  for (const addCommands of commandGroups) addCommands(bank, office);
  try {
    await bank.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    output.writeErr(`error: ${explain(error)}\n`);
    return 1;
  } finally {
    await db?.destroy();
  }
}
