import { File, FileMode } from 'expo-file-system';
import type { FileTransfer } from '../api/api-client';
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

/** A task, because `File.downloadFileAsync` gives up after 10 silent seconds on Android. */
function downloadInto(file: File, { url, headers, signal, onProgress }: Parameters<FileTransfer>[0]) {
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    // In the background, iOS would keep the token on disk, and go on after a sign-out.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return new Promise((resolve, reject) => {
    // Android never settles a task that is canceled between two reads.
    signal.addEventListener('abort', () => reject(new Error('The download was canceled')));
    task.downloadAsync().then(resolve, reject);
  });
}

/** The system writes it to the app's cache and copies it from there, so none of it passes through JavaScript. */
export function createDownloadFile(name: string, type: string): DownloadFile {
  const file = newTemporaryFile(name);
  let shared = false;
  return {
    async fill(request) {
      await downloadInto(file, request);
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
