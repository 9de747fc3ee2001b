import type { List } from '@bank/contract/wire/common';
import type { Movement, MovementQuery } from '@bank/contract/wire/movements';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import { bySeq, submissionFilter } from './submissions';

const repeat = sql<Movement['repeat']>`(
  select json_build_object('every', every, 'count', count, 'until', until, 'occurrence', occurrence,
    'nextOn', occurrence_day(series, occurrence + 1), 'nextAmount', series.amount::text)
  from movement_series series where series.id = series_id)`.as('repeat');

export const movementColumns = [
  'id',
  'userId',
  'kind',
  'fromAccountId',
  'toAccountId',
  'payeeId',
  'payee',
  'amount',
  'memo',
  'scheduledFor',
  'seriesId',
  repeat,
  'status',
  'failureReason',
  'failureSeen',
  'confirmationCode',
  'createdAt',
] as const;

const selectMovements = (db: Database, userId: string) =>
  db.selectFrom('moneyMovements').select(movementColumns).where('userId', '=', userId);

/** With `lock`, it can neither start nor be changed by anyone else until the transaction ends. */
export const readMovement = (
  db: Database,
  userId: string,
  id: string,
  { lock = false } = {},
): Promise<Movement> =>
  selectMovements(db, userId)
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('Movement'));

export const listMovements = (db: Database, userId: string, query: MovementQuery): Promise<List<Movement>> =>
  keysetPage<Movement & { seq: number }, number>(query, bySeq, (after, count) =>
    selectMovements(db, userId)
      .select('seq')
      .where(submissionFilter(query, 'createdAt', after))
      .where((eb) => eb.and({ status: query.status, failureSeen: query.failureSeen }))
      .$if(query.unfinishedOrSince !== undefined, (items) =>
        items.where(
          sql<boolean>`(status in ('scheduled', 'processing') or scheduled_for >= ${query.unfinishedOrSince})`,
        ),
      )
      .orderBy('seq', 'desc')
      .limit(count)
      .execute(),
  );
