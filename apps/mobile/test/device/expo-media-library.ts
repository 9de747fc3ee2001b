import { File } from 'expo-file-system';
import { deviceState } from '../support/device-state';

export const photoLibrary = deviceState('photoLibrary', () => ({ allowed: true, granted: false, saved: [] }));

export async function requestPermissionsAsync(writeOnly, granularPermissions) {
  if (!writeOnly || granularPermissions?.length !== 0) throw new Error('The app declares no read permission');
  photoLibrary.granted = photoLibrary.allowed;
  return { granted: photoLibrary.granted };
}

export const Asset = {
  async create(uri) {
    if (!photoLibrary.granted) throw new Error('Missing write permission');
    photoLibrary.saved.push(await new File(uri).bytes());
  },
};
