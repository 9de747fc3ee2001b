import { File, FileMode } from 'expo-file-system';
import { newTemporaryFile, removeTemporaryFile } from '../storage/temporary-files';
import type { DownloadFile } from './document';
import { saveFile, shareFile } from './documents';

/** The phone's download gives no content type, and a proxy's own page must not be saved as the file. */
function isWebPage(file: File): boolean {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return /^\s*</.test(String.fromCharCode(...handle.readBytes(64)));
  } finally {
    handle.close();
  }
}

/** The system writes it to the app's cache and copies it from there, so none of it passes through JavaScript. */
export function createDownloadFile(name: string, type: string): DownloadFile {
  const file = newTemporaryFile(name);
  let shared = false;
  return {
    async fill({ url, headers, signal, onProgress }) {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      if (isWebPage(file)) throw new Error('The download is a web page');
    },
    save: () => saveFile(file, name),
    async share() {
      await shareFile(file.uri, type);
      shared = true;
    },
    discard() {
      if (!shared) void removeTemporaryFile(file.uri);
    },
  };
}
