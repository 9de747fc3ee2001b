import type { Document, SaveOutcome } from './document';

const DOWNLOAD_START_MS = 60_000;

const fileOf = ({ name, type, bytes }: Document) => new File([new Uint8Array(bytes)], name, { type });

export function saveDocument(saved: Document): Promise<SaveOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(fileOf(saved));
  link.download = saved.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return Promise.resolve('saved');
}

/** A browser that cannot share files downloads them. */
export async function shareDocument(shared: Document): Promise<void> {
  const files = [fileOf(shared)];
  if (!('canShare' in navigator) || !navigator.canShare({ files })) return void (await saveDocument(shared));
  await navigator.share({ files }).catch((error: unknown) => {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  });
}
