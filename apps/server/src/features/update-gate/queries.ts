import { isBelowMinimum } from '@bank/contract/versions';
import type { AppConfig } from '@bank/contract/wire/update-gate';
import { sql } from 'kysely';
import { bankNow, type Database } from '../../core/database/connection';
import type { ClientInfo } from '../../core/http/routes';
import { bankName } from '../accounts/queries';
import { readMoneyLimits } from '../movements/limits';

export const selectPolicies = (db: Database) => db.selectFrom('versionPolicies').selectAll();

/** Always read afresh, so that the app can trust it over a 426 from a server that is a moment behind. */
export async function readAppConfig(db: Database, client: ClientInfo): Promise<AppConfig> {
  const {
    platform: _platform,
    scheduled,
    ...policy
  } = await selectPolicies(db)
    .select(bankNow.as('now'))
    .where('platform', 'is not distinct from', client.platform)
    .executeTakeFirstOrThrow();
  // With two scheduled, the caller is told of the first that would stop it.
  const upcoming =
    scheduled?.find(({ minVersion }) => isBelowMinimum(client.appVersion, minVersion)) ?? scheduled?.[0];
  return {
    ...policy,
    upcoming: upcoming ?? null,
    bankName: await bankName(db),
    limits: await readMoneyLimits(db),
  };
}

export async function promoteDueMinimums(db: Database): Promise<void> {
  await sql`select promote_due_minimums()`.execute(db);
}
