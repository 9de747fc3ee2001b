import { MAX_PDF_PAGES, MAX_STORED_PIXELS, storedCheckSize } from '@bank/contract/attachments';
import { MAX_IMAGE_PIXELS } from '@bank/contract/limits';
import { HttpError } from '../errors';
import { fairTurns } from '../http/turns';
import type { PdfProblem } from '../worker/pdf';
import { runApart } from '../worker/run-apart';
import { encodeJpeg, openImage } from './jpeg';

const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/; // JPEG, PNG, WebP
const PATIENCE_MS = 60_000;

// What the app sends is converted here. Anything larger, and every PDF, goes to a process of its own.
const smallTurn = fairTurns({ eachCaller: 1, inAll: 2, patienceMs: PATIENCE_MS });
const largeTurn = fairTurns({ eachCaller: 1, inAll: 1, patienceMs: PATIENCE_MS });

export const isImage = (bytes: Buffer): boolean => SIGNATURE.test(bytes.toString('hex', 0, 12));

/** Re-encodes an upload as an upright JPEG with no metadata, at the size that `fit` gives. `field` names it in refusals. */
export async function toStoredJpeg(
  bytes: Buffer,
  field: string,
  userId = '',
  fit = storedCheckSize,
): Promise<Buffer> {
  const refuse = (status: number, code: string, message: string) =>
    new HttpError(status, { code, message, field });
  if (bytes.length === 0) throw refuse(415, 'image_empty', 'The image is empty');
  // Checked first, so that no other decoder ever sees an upload.
  if (!isImage(bytes)) throw refuse(415, 'image_type', 'The file is not a JPEG, PNG or WebP image');
  const damaged = () => {
    throw refuse(415, 'image_damaged', 'The image is damaged or incomplete');
  };
  const { autoOrient: size } = await (await openImage(bytes)).metadata().catch(damaged);
  const pixels = size.width * size.height;
  if (pixels > MAX_IMAGE_PIXELS) {
    throw refuse(413, 'image_too_large', `The image has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels`);
  }
  return pixels <= MAX_STORED_PIXELS
    ? smallTurn(userId, () => encodeJpeg(bytes, fit(size)).catch(damaged))
    : largeTurn(userId, async () => (await runApart('encodeJpeg', [bytes, fit(size)])) ?? damaged());
}

const PDF_REFUSALS: Record<PdfProblem | 'too_complex', [status: number, message: string]> = {
  encrypted: [415, 'This PDF is encrypted with a password. Save a copy without one, or add a screenshot'],
  damaged: [415, 'This PDF is damaged or incomplete. Download it again, or add a screenshot'],
  too_long: [413, `A PDF can have at most ${MAX_PDF_PAGES} pages`],
  too_complex: [413, 'This PDF is too complex to show. Add a screenshot of it'],
};

/** Checks an uploaded PDF, and draws its first page as a JPEG. */
export async function previewOfPdf(bytes: Buffer, field: string, userId: string) {
  const preview = await largeTurn(userId, () => runApart('previewPdf', [bytes]));
  if (typeof preview === 'object') return preview;
  const problem = preview ?? 'too_complex';
  const [status, message] = PDF_REFUSALS[problem];
  throw new HttpError(status, { code: `pdf_${problem}`, message, field });
}
