import { createHash } from 'node:crypto';
import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { monthAfter } from '@bank/contract/statements';
import { sql } from 'kysely';
import { selectValue } from '../../../core/database/connection';
import { errorCode } from '../../../core/errors';
import { statementsLock } from '../../statements/queries';
import { bad, coreId, month, textColumn, type FeedFile } from '../columns';
import type { FeedKind } from '../kind';
import { compare } from '../newer-values';
import { postedBefore } from '../reconcile';
import { unknownAccounts } from '../staging';

const MAX_PDF_MB = 20;
const HEAD_BYTES = 1024;

function peek(path: string): { size: number; head: Buffer } {
  const head = Buffer.alloc(HEAD_BYTES);
  try {
    const file = statSync(path);
    if (file.isFile()) {
      const descriptor = openSync(path, 'r');
      readSync(descriptor, head);
      closeSync(descriptor);
    }
    return { size: file.size, head };
  } catch (error) {
    return bad(errorCode(error) === 'ENOENT' ? 'does not exist' : `cannot be read (${errorCode(error)})`);
  }
}

function pdfPath(cell: string, file: FeedFile): string {
  const path = resolve(dirname(file.path), cell.replaceAll('\\', '/'));
  const { size, head } = peek(path);
  if (!head.includes('%PDF-')) bad('is not a PDF');
  return size <= MAX_PDF_MB * 2 ** 20 ? path : bad(`is over ${MAX_PDF_MB} MB`);
}

const columns = { accountId: coreId, month, path: textColumn(pdfPath) };

export const statements: FeedKind<typeof columns> = {
  columns,
  key: 'account_id, month',
  checks: () => [
    unknownAccounts,
    sql`select line, format('month %s has not begun', to_char(month, 'YYYY-MM')) from staged where month > (select bank_today())`,
  ],
  rowsPerStep: 1,
  stepsAtOnce: 4,

  async apply(step, lines) {
    const { db, dryRun, stageFile } = step;
    const tally = { added: 0, changed: 0 };
    for (const line of lines) {
      const periodMonth = line.month;
      const account = await db
        .selectFrom('accounts')
        .select('id as accountId')
        .select(postedBefore(sql.val(periodMonth)).as('openingBalance'))
        .select(postedBefore(sql.val(monthAfter(periodMonth))).as('closingBalance'))
        .where('coreId', '=', line.accountId)
        .executeTakeFirstOrThrow();
      const { accountId } = account;
      await selectValue(db, sql`pg_advisory_xact_lock(${statementsLock(accountId)})`);
      const known = await db
        .selectFrom('statements')
        .select(['id', 'importedDigest', 'periodMonth as coreId'])
        .where((eb) => eb.and({ accountId, periodMonth }))
        .execute();
      const bytes = await readFile(line.path);
      const importedDigest = createHash('sha256').update(bytes).digest('hex');
      const [pair] = await compare(step, {
        lines: [line],
        known,
        coreIdOf: () => periodMonth,
        valuesOf: () => ({ importedDigest }),
      });
      if (!pair || (pair.row && !pair.changes)) continue;

      tally[pair.row ? 'changed' : 'added'] += 1;
      if (dryRun) continue;
      const filePath = await stageFile('statements', 'pdf', bytes);
      // Deleting the row is what frees its file.
      await db.deleteFrom('statements').where('id', '=', pair.id).execute();
      await db
        .insertInto('statements')
        .values({ ...account, id: pair.id, periodMonth, importedDigest, filePath })
        .execute();
    }
    return tally;
  },
};
