import type { DownloadFile } from './document';
import { saveFile, shareFile } from './documents.web';

/** A blob, which the browser moves to disk when it is large, and drops once nothing refers to it. */
export function createDownloadFile(name: string, type: string): DownloadFile {
  let parts: Blob[] = [];
  return {
    async fill({ url, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok || !response.headers.get('content-type')?.startsWith(type))
        throw new Error('The answer is not the file');
      let received = 0;
      const counting = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, next) {
          onProgress((received += chunk.length));
          next.enqueue(chunk);
        },
      });
      parts = [await new Response(response.body?.pipeThrough(counting)).blob()];
    },
    save: () => saveFile(new File(parts, name, { type })),
    share: () => shareFile(new File(parts, name, { type })),
    discard: () => void (parts = []),
  };
}
