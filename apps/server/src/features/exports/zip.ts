import { extname } from 'node:path';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { fileNamePart } from '@bank/contract/exports';
import { ZipFile } from 'yazl';
import type { FileStore } from '../../core/files/store';
import type { ExportedRow } from './batches';
import { exportColumns } from './columns';
import { csvStream } from './csv';

/** Names photos by date, merchant and amount, numbering those that would clash on a disk that ignores case. */
function photoNamer() {
  const uses = new Map<string, number>();
  return ({ postedAt, description, fullAmount }: ExportedRow, path: string) => {
    const stem = [postedAt, fileNamePart(description) || 'transaction', fullAmount.replace('-', '')].join(
      '_',
    );
    const key = stem.toUpperCase().toLowerCase();
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return `photos/${stem}${use > 1 ? `_${use}` : ''}${extname(path)}`;
  };
}

/** The CSV, then each photo in turn. It reads only as fast as the archive is read. */
export function zipStream(slices: AsyncIterable<ExportedRow[]>, files: FileStore): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let source: Readable | undefined;
  output.once('close', () => source?.destroy());
  zip.on('error', (error: Error) => output.destroy(error));

  async function add(name: string, content: Readable, compress: boolean) {
    source = content;
    if (output.destroyed) content.destroy();
    else zip.addReadStream(content, name, { compress });
    await finished(content);
  }

  async function fill() {
    const nameFor = photoNamer();
    const photos: { name: string; path: string }[] = [];
    const listPhotos = (row: ExportedRow) => {
      const named = (row.photoPaths ?? []).map((path) => ({ name: nameFor(row, path), path }));
      photos.push(...named);
      return named.map(({ name }) => name).join(', ');
    };
    await add('transactions.csv', csvStream(slices, exportColumns({ kind: 'text', of: listPhotos })), true);

    const missing: string[] = [];
    for (const { name, path } of photos) {
      const photo = await files.read(path);
      if (photo) await add(name, photo, false);
      else missing.push(name);
    }
    if (missing.length > 0) {
      zip.addBuffer(
        Buffer.from(['These photos are no longer at the bank:', ...missing, ''].join('\r\n')),
        'missing-photos.txt',
      );
    }
    zip.end();
  }

  fill().catch((error: Error) => output.destroy(error));
  return output;
}
