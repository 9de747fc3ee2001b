import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { whileInUse } from '../in-use';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** Up to `limit` temporary files, and none if the user cancels. The system's picker needs no permission. */
export async function pickFromLibrary(limit: number): Promise<string[]> {
  // To the picker a limit of 0 means no limit, and older Android pickers ignore it.
  if (limit < 1) return [];
  const result = await whileInUse(
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
  return urisOf(result).slice(0, limit);
}

/** One temporary file, or none if the user cancels. Nothing goes to the camera roll. */
export async function takePhoto(): Promise<string[] | 'denied'> {
  // iOS rejects instead of asking.
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return urisOf(await whileInUse(launchCameraAsync({ mediaTypes: ['images'] })));
}

/** What a picker returned after Android destroyed the app's activity behind it. It is given only once. */
export async function recoverPickedPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'canceled' in result ? urisOf(result) : [];
}
