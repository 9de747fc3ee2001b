import type { Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../core/database/connection';
import type { PushDeliveries } from '../../core/database/tables';

/** A firing takes the first of these that any of its phones is in. */
const PRECEDENCE: Selectable<PushDeliveries>['state'][] = ['pending', 'sent', 'failed', 'dropped'];

/** One item per firing of an alert, oldest first. */
export async function listPushes(db: Database, userId: string) {
  const pushes = await db
    .selectFrom('pushes')
    .select(['id', 'alertId', 'accountId', 'title', 'body', 'createdAt'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('pushDeliveries')
          .select(['platform', 'state', 'attempts', 'detail'])
          .whereRef('pushId', '=', 'pushes.id')
          .orderBy('platform'),
      ).as('deliveries'),
    )
    .where('userId', '=', userId)
    .where('alertId', 'is not', null)
    .orderBy('seq')
    .execute();
  return pushes.map((push) => ({
    ...push,
    state: PRECEDENCE.find((state) => push.deliveries.some((one) => one.state === state)) ?? 'recorded',
  }));
}
