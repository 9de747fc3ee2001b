const TYPES: Record<string, string> = { jpg: 'image/jpeg', jpeg: 'image/jpeg', pdf: 'application/pdf' };

/** In a browser a temporary file is an object URL, which lasts as long as the page. */
const written = new Set<string>();

export function writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string> {
  const type = TYPES[name.slice(name.lastIndexOf('.') + 1)];
  const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  written.add(uri);
  return Promise.resolve(uri);
}

export const readFileBytes = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function removeTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
  written.delete(uri);
  return Promise.resolve();
}

export async function sweepTemporaryFiles(): Promise<void> {
  await Promise.all([...written].map(removeTemporaryFile));
}
