import { checkDepositAmount, depositsOn, type CheckSide } from '@bank/contract/deposits';
import { toCents } from '@bank/contract/money';
import type { List } from '@bank/contract/wire/common';
import type { Deposit, DepositRequest } from '@bank/contract/wire/deposits';
import type { SubmissionQuery } from '@bank/contract/wire/submissions';
import { bankToday, type Database } from '../../core/database/connection';
import { keysetPage } from '../../core/database/paging';
import { enforce, notFound } from '../../core/errors';
import { toStoredJpeg } from '../../core/files/images';
import type { StageFile } from '../../core/files/staging';
import { readAccount } from '../accounts/queries';
import { readMoneyLimits } from '../movements/limits';
import { lockMoney } from '../movements/lock-money';
import { bySeq, submissionFilter } from '../movements/submissions';

export const depositColumns = [
  'id',
  'userId',
  'accountId',
  'amount',
  'status',
  'rejectReason',
  'rejectionSeen',
  'confirmationCode',
  'submittedAt',
  'submittedOn',
] as const;

const selectDeposits = (db: Database, userId: string) =>
  db.selectFrom('deposits').select(depositColumns).where('userId', '=', userId);

export const readDeposit = (db: Database, userId: string, id: string): Promise<Deposit> =>
  selectDeposits(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Deposit'));

export const listDeposits = (db: Database, userId: string, query: SubmissionQuery): Promise<List<Deposit>> =>
  keysetPage<Deposit & { seq: number }, number>(query, bySeq, (after, count) =>
    selectDeposits(db, userId)
      .select('seq')
      .where(submissionFilter(query, 'submittedAt', after))
      .orderBy('seq', 'desc')
      .limit(count)
      .execute(),
  );

export async function markRejectionSeen(db: Database, userId: string, id: string): Promise<Deposit> {
  await db
    .updateTable('deposits')
    .set({ rejectionSeen: true })
    .where((eb) => eb.and({ id, userId, status: 'rejected' }))
    .execute();
  return readDeposit(db, userId, id);
}

export async function stageCheckImages(images: Record<CheckSide, Buffer>, stage: StageFile) {
  const [front, back] = [await toStoredJpeg(images.front, 'front'), await toStoredJpeg(images.back, 'back')];
  const [frontPath, backPath] = await Promise.all([
    stage('checks', 'jpg', front),
    stage('checks', 'jpg', back),
  ]);
  return { frontPath, backPath };
}

type NewDeposit = DepositRequest & { frontPath: string; backPath: string; idempotencyKey?: string };

/** `db` must be a transaction. Triggers check that the account takes checks. */
export async function addDeposit(db: Database, userId: string, deposit: NewDeposit): Promise<string> {
  await lockMoney(db, userId);
  const today = await bankToday(db);
  await readAccount(db, userId, deposit.accountId);
  const earlier = await selectDeposits(db, userId).where('submittedOn', '=', today).execute();
  enforce(checkDepositAmount(toCents(deposit.amount), depositsOn(today, earlier), await readMoneyLimits(db)));
  const added = db.insertInto('deposits').values({ ...deposit, userId, submittedOn: today });
  return (await added.returning('id').executeTakeFirstOrThrow()).id;
}
