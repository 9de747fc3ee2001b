import { refusal, type Refusal } from './refusal';

export const RECEIPT_STATES = ['reading', 'waiting', 'filed'] as const;

export const MAX_UNFILED_RECEIPTS = 500;
export const MAX_CANDIDATES = 3;
/** How long after a purchase its charge may post. */
export const DAYS_TO_POST = 5;
/** How many characters of a receipt are kept. */
export const MAX_RECEIPT_TEXT = 60_000;
/** How many of a PDF's pages are read as pictures, for want of text of their own. */
export const MAX_SCANNED_PAGES = 5;

/** `count` is how many of the customer's receipts are not filed. */
export function checkRoomForReceipt(count: number): Refusal | undefined {
  if (count < MAX_UNFILED_RECEIPTS) return undefined;
  const message = `At most ${MAX_UNFILED_RECEIPTS} receipts can wait for a charge. File or delete some first`;
  return refusal('too_many_receipts', message, 'file');
}
