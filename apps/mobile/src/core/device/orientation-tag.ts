/** By EXIF orientation, for a back camera. 6 is a phone held upright. */
const TURNS: Record<number, number> = { 6: 0, 1: 90, 8: 180, 3: 270 };

/** The degrees that undo what a photo's tag does to it beyond an upright phone's. Undefined without a tag. */
export function turnOfTag(exif: unknown): number | undefined {
  const tag = exif instanceof Object && 'Orientation' in exif ? exif.Orientation : undefined;
  return typeof tag === 'number' ? TURNS[tag] : undefined;
}
