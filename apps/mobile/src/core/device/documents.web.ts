import type { Document, SaveOutcome } from './document';

const DOWNLOAD_START_MS = 60_000;

const fileOf = ({ name, type, bytes }: Document) => new File([new Uint8Array(bytes)], name, { type });

export function saveFile(file: File): Promise<SaveOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return Promise.resolve('saved');
}

/** A browser that cannot share files downloads them. */
export async function shareFile(file: File): Promise<void> {
  const files = [file];
  if (!('canShare' in navigator) || !navigator.canShare({ files })) return void (await saveFile(file));
  await navigator.share({ files }).catch((error: unknown) => {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  });
}

export const saveDocument = (saved: Document): Promise<SaveOutcome> => saveFile(fileOf(saved));

export const shareDocument = (shared: Document): Promise<void> => shareFile(fileOf(shared));
