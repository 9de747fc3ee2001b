import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { whileInUse } from '../in-use';

export interface PickedPhoto {
  /** A temporary file. */
  uri: string;
  fileName?: string | null;
}

const photosOf = ({ assets }: ImagePickerResult): PickedPhoto[] => assets ?? [];

/** None if the user cancels. Older Android pickers ignore `limit`. The system's picker needs no permission. */
export async function pickFromLibrary(limit: number): Promise<PickedPhoto[]> {
  // To the picker a limit of 0 means no limit.
  if (limit < 1) return [];
  const result = await whileInUse(
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
  return photosOf(result);
}

/** One photo, or none if the user cancels. Nothing goes to the camera roll. */
export async function takePhoto(): Promise<PickedPhoto[] | 'denied'> {
  // iOS rejects instead of asking.
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return photosOf(await whileInUse(launchCameraAsync({ mediaTypes: ['images'] })));
}

/** What a picker returned after Android destroyed the app's activity behind it. It is given only once. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'canceled' in result ? photosOf(result) : [];
}
