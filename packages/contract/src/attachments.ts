import { IMAGE_LONG_EDGE } from './limits';
import { refusal, type Refusal } from './refusal';

export const ATTACHMENT_KINDS = ['receipt', 'check', 'other'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** Who put a receipt on its transaction. */
export const FILERS = ['bank', 'user'] as const;

export const MAX_ATTACHMENTS = 5;

export const MAX_PDF_PAGES = 20;

const THUMBNAIL_LONG_EDGE = 400;
const THUMBNAIL_SHORT_EDGE = 180;
const READABLE_SHORT_EDGE = 720;
const LONGEST_EDGE = 8192;

/** No photo that the app sends is larger. */
export const MAX_STORED_PIXELS = READABLE_SHORT_EDGE * LONGEST_EDGE;

export interface Size {
  width: number;
  height: number;
}

/** Shrinks to the long edge, unless that takes the short edge under `leastShortEdge`. It never enlarges. */
function shrink({ width, height }: Size, longEdge: number, leastShortEdge = 0): Size {
  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const scale = Math.min(1, LONGEST_EDGE / long, Math.max(longEdge / long, leastShortEdge / short));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const storedCheckSize = (size: Size): Size => shrink(size, IMAGE_LONG_EDGE);

/** A long receipt stays wide enough to read. */
export const storedPhotoSize = (size: Size): Size => shrink(size, IMAGE_LONG_EDGE, READABLE_SHORT_EDGE);

/** A long receipt is cut short, where all of it would be a sliver. */
export function thumbnailSize(size: Size): Size {
  const { width, height } = shrink(size, THUMBNAIL_LONG_EDGE, THUMBNAIL_SHORT_EDGE);
  return { width: Math.min(width, THUMBNAIL_LONG_EDGE), height: Math.min(height, THUMBNAIL_LONG_EDGE) };
}

/** By the file's first bytes. The format lets a PDF start late. */
export const isPdf = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

/** `count` is how many photos the transaction has already. */
export function checkRoomForAttachment(count: number): Refusal | undefined {
  if (count < MAX_ATTACHMENTS) return undefined;
  return refusal('too_many_photos', `A transaction can have at most ${MAX_ATTACHMENTS} photos`, 'file');
}

export const PHOTO_ID_TAKEN = refusal('photo_exists', 'A photo with this id exists already', 'id');
