import { sql, type Selectable } from 'kysely';
import type { Database } from '../../core/database/connection';
import type { Services } from '../../core/services';
import { sessionIsActive } from '../session/devices';
import { PUSH_LIFETIME_SECONDS, type Senders } from './senders/sender';
import type { PushDeliveries } from '../../core/database/tables';

const FIRST_WAIT_SECONDS = 10;
const LONGEST_WAIT_SECONDS = 3600;

const NOW = sql<string>`now()`;

/** The row stays locked while it is sent. A second job for it waits, and sends only if the first one died. */
const claim = (db: Database, id: string) =>
  db
    .selectFrom('pushDeliveries as d')
    .innerJoin('pushes', 'pushes.id', 'd.pushId')
    .select(['sessionId', 'attempts', 'detail', 'pushes.id', 'accountId', 'title', 'body'])
    .select(
      sql<boolean>`bank_now() > created_at + make_interval(secs => ${PUSH_LIFETIME_SECONDS})`.as('stale'),
    )
    .where('d.id', '=', id)
    .where('state', '=', 'pending')
    .where('dueAt', '<=', NOW)
    .forNoKeyUpdate('d')
    .executeTakeFirst();

const deviceOf = (db: Database, sessionId: string) =>
  db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['pushTokens.platform', 'token'])
    .where('sessionId', '=', sessionId)
    .where(sessionIsActive)
    .executeTakeFirst();

/** Makes one attempt at a delivery that is due. Moving `dueAt` queues the next, through a trigger. */
export const deliver = ({ db, log }: Services, senders: Senders, id: string): Promise<void> =>
  db.transaction().execute(async (db) => {
    const push = await claim(db, id);
    if (!push) return;
    const update = db.updateTable('pushDeliveries').where('id', '=', id);
    const finish = async (
      state: Selectable<PushDeliveries>['state'],
      detail: string | null,
      attempts = push.attempts,
    ) => void (await update.set({ state, detail, attempts }).execute());

    const device = await deviceOf(db, push.sessionId);
    if (!device) return finish('dropped', 'signed out');
    const sender = senders[device.platform];
    if (!sender) return finish('recorded', 'no credentials');
    if (push.stale) return finish('failed', push.detail ?? 'too old to send');

    const { result, detail = null, waitSeconds = 0 } = await sender.send(device.token, push);
    const attempts = push.attempts + 1;
    if (result === 'sent') return finish('sent', null, attempts);
    if (result === 'dead') {
      await db.deleteFrom('pushTokens').where('token', '=', device.token).execute();
      return finish('dropped', detail, attempts);
    }
    log.warn({ platform: device.platform, detail, attempts }, 'push not sent');
    if (result === 'refused') return finish('failed', detail, attempts);
    const backOff = Math.min(FIRST_WAIT_SECONDS * 2 ** push.attempts, LONGEST_WAIT_SECONDS);
    const wait = Math.min(Math.max(backOff, waitSeconds), PUSH_LIFETIME_SECONDS);
    await update
      .set({ attempts, detail, dueAt: sql`clock_timestamp() + make_interval(secs => ${wait})` })
      .execute();
  });
