import type { List } from '@bank/contract/wire/common';
import type { Movement, MovementQuery } from '@bank/contract/wire/movements';
import type { Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { notFound } from '../../core/errors';
import { bySeq, submissionFilter } from './submissions';

export const movementColumns = [
  'id',
  'userId',
  'kind',
  'fromAccountId',
  'toAccountId',
  'payeeId',
  'payee',
  'amount',
  'scheduledFor',
  'status',
  'failureReason',
  'failureSeen',
  'confirmationCode',
  'createdAt',
] as const;

const selectMovements = (db: Database, userId: string) =>
  db.selectFrom('moneyMovements').select(movementColumns).where('userId', '=', userId);

export const readMovement = (db: Database, userId: string, id: string): Promise<Movement> =>
  selectMovements(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Movement'));

export const listMovements = (db: Database, userId: string, query: MovementQuery): Promise<List<Movement>> =>
  keysetPage<Movement & { seq: number }, number>(query, bySeq, (after, count) =>
    selectMovements(db, userId)
      .select('seq')
      .where(submissionFilter(query, 'createdAt', after))
      .where((eb) => eb.and({ status: query.status, failureSeen: query.failureSeen }))
      .orderBy('seq', 'desc')
      .limit(count)
      .execute(),
  );
