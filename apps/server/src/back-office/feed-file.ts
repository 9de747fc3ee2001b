import { access, constants, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import { errorCode, UsageError } from '../core/errors';
import type { DateOrder } from '../core/reading/days';
import type { Desk } from '../features/feed/staging';
import { oneOf } from './arguments';
import type { Office } from './office';
import { printable } from './table';

const PROGRESS_EVERY_MS = 2000;

export const takingFeedFile = (command: Command, description: string): Command =>
  command
    .argument('<file>', description)
    .option('--date-order <order>', 'mdy or dmy, for days such as 03/04/2027', oneOf(['mdy', 'dmy']));

async function modificationTime(path: string): Promise<string> {
  const file = await access(path, constants.R_OK).then(
    () => stat(path),
    (error: unknown) => {
      const cause = errorCode(error) === 'ENOENT' ? 'there is no such file' : errorCode(error);
      throw new UsageError(`Cannot read ${path}: ${cause}`);
    },
  );
  if (file.isDirectory()) throw new UsageError(`${path} is a folder. Name a CSV file`);
  return file.mtime.toISOString();
}

/** Works on the file of a `takingFeedFile` command. Notices and progress go to standard error. */
export async function withFeedFile<Result>(
  office: Office,
  command: Command,
  path: string,
  work: (desk: Desk, modifiedAt: string) => Promise<Result>,
): Promise<Result> {
  const modifiedAt = await modificationTime(path);
  const file = { path, dateOrder: command.opts<{ dateOrder?: DateOrder }>().dateOrder };
  const say = (notice: string) => command.configureOutput().writeErr?.(`${printable(notice)}\n`);
  let shownAt = Date.now();
  const showProgress = (progress: string) => {
    if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    say(progress);
  };
  return office.db.connection().execute((db) => work({ db, file, say, showProgress }, modifiedAt));
}
