import type { Attachment } from '@bank/contract/wire/transactions';

export type PhotoSize = 'full' | 'thumb';

/** A photo that the bank holds, and the length of each file that the phone keeps of it. Lists run oldest first. */
export interface KeptPhoto extends Attachment {
  bytes: Partial<Record<PhotoSize, number>>;
}

const BUDGET_BYTES = 50 * 1024 * 1024;
const BUDGET_PHOTOS = 500;

export const photosOf = (kept: KeptPhoto[], transactionId: string): KeptPhoto[] =>
  kept.filter((photo) => photo.transactionId === transactionId);

/** Replaces a transaction's photos, which become the newest. Those that stay keep their files. */
export function withListing(kept: KeptPhoto[], transactionId: string, photos: Attachment[]): KeptPhoto[] {
  const listed = photos.map((photo) => ({ bytes: {}, ...kept.find(({ id }) => id === photo.id), ...photo }));
  return [...kept.filter((photo) => photo.transactionId !== transactionId), ...listed];
}

const sizeOf = ({ bytes: { full = 0, thumb = 0 } }: KeptPhoto) => full + thumb;

/** Drops the oldest until the rest fit. */
export function withinBudget(kept: KeptPhoto[]): KeptPhoto[] {
  const newest = kept.slice(-BUDGET_PHOTOS);
  let excess = newest.reduce((total, photo) => total + sizeOf(photo), -BUDGET_BYTES);
  return newest.filter((photo) => {
    if (excess <= 0) return true;
    excess -= sizeOf(photo);
    return false;
  });
}
