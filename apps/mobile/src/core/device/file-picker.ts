import { getDocumentAsync } from 'expo-document-picker';
import { whileInUse } from '../in-use';
import { thenRemove } from '../storage/plain-copies';
import { readFileBytes } from '../storage/temporary-files';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** One file of the given media types, or undefined if the user cancels. The picker's plain copy is removed at once. */
export async function pickFile(
  types: string[],
  maxBytes: number,
): Promise<PickedFile | 'tooLarge' | undefined> {
  const asset = (await whileInUse(getDocumentAsync({ type: types, base64: false }))).assets?.[0];
  if (!asset) return undefined;
  return thenRemove(asset.uri, async (uri) =>
    (asset.size ?? 0) > maxBytes ? 'tooLarge' : { name: asset.name, bytes: await readFileBytes(uri) },
  );
}
