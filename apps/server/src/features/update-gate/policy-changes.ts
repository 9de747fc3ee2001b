import type { Platform } from '@bank/contract/access';
import { sql, type Updateable } from 'kysely';
import { inTransaction, selectValue, type Database } from '../../core/database/connection';
import { instantAtBank } from '../../core/database/instants';
import type { AppConfig } from '../../core/database/tables';
import { UsageError } from '../../core/errors';
import { promoteDueMinimums } from './queries';

type VersionColumn = 'minVersion' | 'scheduledMinVersion' | 'scheduledFrom' | 'latestVersion';

/** Changes one platform's versions, or the bank-wide ones. A schedule that is due counts as the plain minimum. */
export function changeVersions(
  db: Database,
  platform: Platform | undefined,
  change: Pick<Updateable<AppConfig>, VersionColumn>,
): Promise<void> {
  return inTransaction(db, async (tx) => {
    await promoteDueMinimums(tx);
    if (platform) await tx.updateTable('appPlatforms').set(change).where('platform', '=', platform).execute();
    else await tx.updateTable('appConfig').set(change).execute();
    await promoteDueMinimums(tx);
  });
}

/** When a scheduled minimum starts. */
export async function resolveStart(db: Database, text: string): Promise<string> {
  const start = await instantAtBank(db, text);
  if (await selectValue(db, sql<boolean>`${start}::timestamptz > bank_now()`)) return start;
  throw new UsageError(
    `--from ${text} is in the past (${start}), so nobody would be warned. Give a later time, or leave out --from to enforce it now`,
  );
}
