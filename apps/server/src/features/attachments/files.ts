import { THUMBNAIL_LONG_EDGE } from '@bank/contract/attachments';
import { notFound } from '../../core/errors';
import { toStoredJpeg } from '../../core/files/images';
import type { StageFile } from '../../core/files/staging';
import type { FileStore } from '../../core/files/store';
import type { Download } from '../../core/http/routes';

export type PhotoPaths = Record<'storagePath' | 'thumbnailPath', string>;

/** Checks and re-encodes an upload, and stores it with its thumbnail. */
export async function stagePhoto(stage: StageFile, upload: Buffer): Promise<PhotoPaths> {
  const photo = await toStoredJpeg(upload, 'file');
  const thumbnail = await toStoredJpeg(photo, 'file', THUMBNAIL_LONG_EDGE);
  const [storagePath, thumbnailPath] = await Promise.all([
    stage('attachments', 'jpg', photo),
    stage('thumbnails', 'jpg', thumbnail),
  ]);
  return { storagePath, thumbnailPath };
}

export async function openPhoto(
  files: FileStore,
  paths: PhotoPaths,
  size?: 'full' | 'thumb',
): Promise<Download> {
  const content = await files.read(size === 'thumb' ? paths.thumbnailPath : paths.storagePath);
  if (!content) throw notFound('Photo');
  return { type: 'image/jpeg', content };
}
