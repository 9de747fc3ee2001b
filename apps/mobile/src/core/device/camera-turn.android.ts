import type { CameraCapturedPicture } from 'expo-camera';
import { turnOfTag } from './orientation-tag';

/** Some cameras turn the pixels in place of the tag. Then a tall picture is upright, and a wide one's side a guess. */
export const turnToScreen = ({ exif, width, height }: CameraCapturedPicture): number =>
  width < height ? 0 : (turnOfTag(exif) ?? 90);
