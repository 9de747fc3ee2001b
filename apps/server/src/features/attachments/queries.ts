import { checkRoomForAttachment, PHOTO_ID_TAKEN, type AttachmentKind } from '@bank/contract/attachments';
import type { ExpressionBuilder, Insertable } from 'kysely';
import type { Database } from '../../core/database/connection';
import type { DB } from '../../core/database/tables';
import { enforce, HttpError, notFound } from '../../core/errors';
import { fileColumns } from './files';

/** Selects a row of `attachments` as the API shows it. */
export const attachmentColumns = [
  'attachments.id',
  'attachments.transactionId',
  'attachments.kind',
  'attachments.pageCount',
  'attachments.filedBy',
  'attachments.createdAt',
] as const;

const ownPhoto = (userId: string, id: string) => (eb: ExpressionBuilder<DB, 'attachments'>) =>
  eb('attachments.id', '=', id).and(
    eb.exists(
      eb
        .selectFrom('transactions')
        .whereRef('transactions.id', '=', 'attachments.transactionId')
        .where('transactions.userId', '=', userId),
    ),
  );

const missing = () => notFound('Photo');

export const readAttachment = (db: Database, userId: string, id: string) =>
  db
    .selectFrom('attachments')
    .select([...attachmentColumns, ...fileColumns])
    .where(ownPhoto(userId, id))
    .executeTakeFirstOrThrow(missing);

/** Inside a database transaction it also locks the row, so that parallel uploads count its photos in turn. */
export async function requireTransaction(db: Database, userId: string, id: string): Promise<void> {
  await db
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('Transaction'));
}

const idTaken = () => new HttpError(409, PHOTO_ID_TAKEN);

/** A receipt keeps its id when it is filed, so a sender's own id must be new to both tables. */
export async function requireFreeId(db: Database, id: string | undefined): Promise<void> {
  if (id === undefined) return;
  const named = (table: 'attachments' | 'receipts') => db.selectFrom(table).select('id').where('id', '=', id);
  if (await named('attachments').unionAll(named('receipts')).executeTakeFirst()) throw idTaken();
}

/** `db` must be a transaction. */
export async function addAttachment(
  db: Database,
  userId: string,
  photo: Insertable<DB['attachments']>,
): Promise<string> {
  await requireTransaction(db, userId, photo.transactionId);
  const others = await db
    .selectFrom('attachments')
    .select('id')
    .where('transactionId', '=', photo.transactionId)
    .execute();
  enforce(checkRoomForAttachment(others.length));
  const { id } = await db
    .insertInto('attachments')
    .values(photo)
    .onConflict((taken) => taken.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  return id;
}

export const markAttachment = (db: Database, userId: string, id: string, kind: AttachmentKind) =>
  db
    .updateTable('attachments')
    .set({ kind })
    .where(ownPhoto(userId, id))
    .returning(attachmentColumns)
    .executeTakeFirstOrThrow(missing);

/** The tables' triggers have the files deleted. A filed receipt takes its attachment with it. */
export async function deleteAttachment(db: Database, userId: string, id: string): Promise<void> {
  const { filedBy } = await readAttachment(db, userId, id);
  await db
    .deleteFrom(filedBy ? 'receipts' : 'attachments')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(missing);
}
