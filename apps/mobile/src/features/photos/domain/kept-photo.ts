export type PhotoSize = 'full' | 'thumb';

/** A photo that the bank holds, and the length of each file that the phone keeps of it. Lists run oldest first. */
export interface KeptPhoto {
  id: string;
  bytes: Partial<Record<PhotoSize, number>>;
}

const BUDGET_BYTES = 50 * 1024 * 1024;
const BUDGET_PHOTOS = 500;

/** The photo becomes the newest. */
export function withFile(kept: KeptPhoto[], id: string, size: PhotoSize, length: number): KeptPhoto[] {
  const bytes = { ...kept.find((photo) => photo.id === id)?.bytes, [size]: length };
  return [...kept.filter((photo) => photo.id !== id), { id, bytes }];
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
