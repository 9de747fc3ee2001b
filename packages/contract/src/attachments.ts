import { refusal, type Refusal } from './refusal';

export const ATTACHMENT_KINDS = ['receipt', 'check', 'other'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const MAX_ATTACHMENTS = 5;

/** Thumbnails are at most this many pixels on their long edge. */
export const THUMBNAIL_LONG_EDGE = 400;

/** `count` is how many photos the transaction has already. */
export function checkRoomForAttachment(count: number): Refusal | undefined {
  if (count < MAX_ATTACHMENTS) return undefined;
  return refusal('too_many_photos', `A transaction can have at most ${MAX_ATTACHMENTS} photos`, 'file');
}

export const PHOTO_ID_TAKEN = refusal('photo_exists', 'A photo with this id exists already', 'id');
