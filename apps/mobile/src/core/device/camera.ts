import { Camera, type CameraView } from 'expo-camera';
import { turnToScreen } from './camera-turn';

const NOT_READY_TRIES = 30;
const NOT_READY_PAUSE_MS = 100;

const isGranted = (answer: Promise<{ granted: boolean }>) =>
  answer.then(
    ({ granted }) => granted,
    () => false,
  );

/** Never prompts. On Android a prompt itself counts as leaving the app, so asking on every return would loop. */
export const isCameraAllowed = (): Promise<boolean> => isGranted(Camera.getCameraPermissionsAsync());

/** Android pauses the app even for a request that is granted already, which would flash the privacy cover. */
export const requestCamera = async (): Promise<boolean> =>
  (await isCameraAllowed()) || isGranted(Camera.requestCameraPermissionsAsync());

export interface Shot {
  /** A temporary file. */
  uri: string;
  /** Degrees clockwise that put it as the screen showed it. A camera turns it by the phone's tilt, a guess when flat. */
  rotate: number;
}

/** A browser reports its camera ready before the first frame, so that refusal is waited out. */
export async function takePicture(camera: CameraView, tries = NOT_READY_TRIES): Promise<Shot> {
  try {
    const picture = await camera.takePictureAsync({ exif: true });
    return { uri: picture.uri, rotate: turnToScreen(picture) };
  } catch (error) {
    const isEarly = error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || tries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, NOT_READY_PAUSE_MS));
    return takePicture(camera, tries - 1);
  }
}
