import type { Database } from '../../core/database/connection';
import { sessionIsActive } from '../session/devices';
import { isOlder, isVersion } from '@bank/contract/versions';

const sortable = (version: string | null) => (isVersion(version) ? version : '0.0.0-0');

/** Active sign-ins by platform and by the version that each last used, newest version first. */
export async function signInsByVersion(db: Database) {
  const rows = await db
    .selectFrom('sessions')
    .select((eb) => ['platform', 'appVersion as version', eb.fn.countAll<number>().as('signIns')])
    .where(sessionIsActive)
    .groupBy(['platform', 'appVersion'])
    .orderBy('platform')
    .execute();
  const rank = (a: string | null, b: string | null) => Number(isOlder(sortable(a), sortable(b)));
  return rows.sort((a, b) => rank(a.version, b.version) - rank(b.version, a.version));
}
