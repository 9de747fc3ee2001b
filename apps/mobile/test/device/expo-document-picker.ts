import { deviceState } from '../support/device-state';
import { Directory, File, Paths } from './expo-file-system';

/** `next` is what the user picks, as `{name, content}`; null cancels. */
export const documentPicker = deviceState('documentPicker', () => ({ next: null, picks: 0 }));

export async function getDocumentAsync() {
  if (!documentPicker.next) return { canceled: true, assets: null };
  const { name, content } = documentPicker.next;
  const bytes = new Uint8Array(Buffer.from(content));
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (!folder.exists) folder.create({ intermediates: true });
  documentPicker.picks += 1;
  const copy = new File(folder, `copy-${documentPicker.picks}`);
  copy.write(bytes);
  return { canceled: false, assets: [{ name, size: bytes.length, uri: copy.uri }] };
}
