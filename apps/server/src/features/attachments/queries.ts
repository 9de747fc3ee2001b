import { checkRoomForAttachment, PHOTO_ID_TAKEN, type AttachmentKind } from '@bank/contract/attachments';
import type { ExpressionBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import type { DB } from '../../core/database/tables';
import { enforce, HttpError, notFound } from '../../core/errors';
import type { PhotoPaths } from './files';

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
  db.selectFrom('attachments').selectAll().where(ownPhoto(userId, id)).executeTakeFirstOrThrow(missing);

/** Inside a database transaction it also locks the row, so that parallel uploads count its photos in turn. */
export async function requireTransaction(db: Database, userId: string, id: string): Promise<void> {
  await db
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => notFound('Transaction'));
}

/** `db` must be a transaction. */
export async function addAttachment(
  db: Database,
  userId: string,
  photo: PhotoPaths & { id?: string; transactionId: string; kind: AttachmentKind },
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
    .executeTakeFirstOrThrow(() => new HttpError(409, PHOTO_ID_TAKEN));
  return id;
}

export const markAttachment = (db: Database, userId: string, id: string, kind: AttachmentKind) =>
  db
    .updateTable('attachments')
    .set({ kind })
    .where(ownPhoto(userId, id))
    .returningAll()
    .executeTakeFirstOrThrow(missing);

/** The table's trigger has the files deleted. */
export async function deleteAttachment(db: Database, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('attachments')
    .where(ownPhoto(userId, id))
    .returning('id')
    .executeTakeFirstOrThrow(missing);
}
