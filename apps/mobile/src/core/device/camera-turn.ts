import type { CameraCapturedPicture } from 'expo-camera';
import { turnOfTag } from './orientation-tag';

/** A browser gives no tag, since it takes the picture as it is on the screen. */
export const turnToScreen = ({ exif }: CameraCapturedPicture): number => turnOfTag(exif) ?? 0;
