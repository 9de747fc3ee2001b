import { deviceState } from '../support/device-state';
import { File } from './expo-file-system';

/** `shared` lists what reached the share sheet, as `{name, mimeType, bytes}`. */
export const sharing = deviceState('sharing', () => ({ shared: [], fails: false }));

export async function shareAsync(uri, { mimeType } = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  if (sharing.fails) throw new Error('Another share request is being processed now.');
  const file = new File(uri);
  sharing.shared.push({ name: file.name, mimeType, bytes: await file.bytes() });
}
