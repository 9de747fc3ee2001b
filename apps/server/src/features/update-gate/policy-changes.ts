import type { Platform } from '@bank/contract/access';
import { sql, type Updateable } from 'kysely';
import { inTransaction, selectValue, type Database } from '../../core/database/connection';
import type { AppConfig } from '../../core/database/tables';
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

/** A day or a time without an offset is the bank's. */
export function resolveInstant(db: Database, text: string): Promise<string> {
  return selectValue(
    db,
    /[T ].*[Z+-]/.test(text)
      ? sql<string>`${text}::timestamptz`
      : sql<string>`${text}::timestamp at time zone (select time_zone from app_config)`,
  );
}
