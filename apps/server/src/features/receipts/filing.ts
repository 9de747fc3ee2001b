import type { FILERS } from '@bank/contract/attachments';
import { bankToday, inTransaction, type Database } from '../../core/database/connection';
import { addAttachment } from '../attachments/queries';
import { accountsEndingIn, chargesFor, cluesOf } from './ledger';
import { factsOf } from './matching/facts';
import { judge } from './matching/verdict';
import { missingReceipt } from './queries';

const MAX_DECLINED = 100;

const lockReceipt = (db: Database, id: string) =>
  db.selectFrom('receipts').selectAll().where('id', '=', id).forNoKeyUpdate();

type StoredReceipt = Awaited<ReturnType<ReturnType<typeof lockReceipt>['execute']>>[number];

function attach(
  db: Database,
  receipt: StoredReceipt,
  transactionId: string,
  filedBy: (typeof FILERS)[number],
) {
  const { id, userId, storagePath, thumbnailPath, pdfPath, pageCount, text } = receipt;
  const content = { storagePath, thumbnailPath, pdfPath, pageCount, text };
  return addAttachment(db, userId, {
    id,
    receiptId: id,
    kind: 'receipt',
    transactionId,
    filedBy,
    ...content,
  });
}

/** Weighs a receipt that has been read against its owner's charges, and files it if it waits and one is sure. */
export function matchReceipt(db: Database, id: string): Promise<void> {
  return inTransaction(db, async (db) => {
    const receipt = await lockReceipt(db, id).executeTakeFirst();
    if (!receipt?.text) return;
    const { userId, declined } = receipt;
    const facts = factsOf(receipt.text);
    const today = await bankToday(db);
    const clues = cluesOf(facts, today);
    const { sure, ...found } = judge(facts, {
      charges: await chargesFor(db, userId, clues, facts.isRefund),
      paidFrom: await accountsEndingIn(db, userId, facts.cardEndings),
      declined,
      today,
    });
    await db
      .updateTable('receipts')
      .set({ ...found, ...clues })
      .where('id', '=', id)
      .execute();
    if (sure && receipt.state === 'waiting') await attach(db, receipt, sure, 'bank');
  });
}

/** Puts a receipt where the customer says, or with null takes it back. */
export function fileByHand(
  db: Database,
  userId: string,
  id: string,
  transactionId: string | null,
): Promise<void> {
  return inTransaction(db, async (db) => {
    const receipt = await lockReceipt(db, id)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(missingReceipt);
    const left = await db
      .deleteFrom('attachments')
      .where('receiptId', '=', id)
      .where('transactionId', 'is distinct from', transactionId)
      .returning('transactionId')
      .executeTakeFirst();
    if (left) {
      // Its rivals too: taking it off one of two equal charges does not choose the other.
      const declined = [...new Set([left.transactionId, ...receipt.candidates, ...receipt.declined])];
      await db
        .updateTable('receipts')
        .set({ declined: declined.slice(0, MAX_DECLINED) })
        .where('id', '=', id)
        .execute();
    }
    if (transactionId && (left || receipt.state !== 'filed'))
      await attach(db, receipt, transactionId, 'user');
  });
}
