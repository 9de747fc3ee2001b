import { deviceState } from '../support/device-state';
import { writePicture } from './expo-image-manipulator';

/**
 * `next` is what the user picks, as `{width, height, name?}` each; an empty list cancels. `whileOpen` runs before
 * the picker closes. With `destroysActivity` the answer is lost, and only `getPendingResultAsync` has it.
 */
export const imagePicker = deviceState('imagePicker', () => ({
  next: [{ width: 3024, height: 4032 }],
  cameraAllowed: true,
  cameraGranted: false,
  whileOpen: async () => {},
  destroysActivity: false,
  pending: null,
  launches: [],
}));

async function launch(source, options) {
  imagePicker.launches.push({ source, ...options });
  await imagePicker.whileOpen();
  // Like an older Android picker, this one ignores `selectionLimit`.
  const picked = options.allowsMultipleSelection ? imagePicker.next : imagePicker.next.slice(0, 1);
  const assets = picked.map((picture) => ({
    ...picture,
    uri: writePicture('ImagePicker', { format: 'heic', gps: '41.88,-87.63', ...picture }),
  }));
  const result = assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  if (!imagePicker.destroysActivity) return result;
  imagePicker.pending = result;
  return new Promise(() => {});
}

export const launchImageLibraryAsync = (options) => launch('library', options);

export async function launchCameraAsync(options) {
  if (!imagePicker.cameraGranted) throw new Error('Missing camera or camera roll permission');
  return launch('camera', options);
}

export async function requestCameraPermissionsAsync() {
  imagePicker.cameraGranted = imagePicker.cameraAllowed;
  return { granted: imagePicker.cameraGranted, canAskAgain: false };
}

export async function getPendingResultAsync() {
  const { pending } = imagePicker;
  imagePicker.pending = null;
  return pending;
}
