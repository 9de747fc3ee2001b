import { isPdf, storedPhotoSize, thumbnailSize } from '@bank/contract/attachments';
import type { FileSize } from '@bank/contract/wire/attachments';
import { HttpError, notFound } from '../../core/errors';
import { isImage, previewOfPdf, toStoredJpeg } from '../../core/files/images';
import type { StageFile } from '../../core/files/staging';
import type { FileStore } from '../../core/files/store';
import type { Download } from '../../core/http/routes';

/** A photo, or a PDF's first page; its thumbnail; and the PDF as it came. */
export const fileColumns = ['storagePath', 'thumbnailPath', 'pdfPath'] as const;

interface PhotoPaths {
  storagePath: string;
  thumbnailPath: string;
  pdfPath: string | null;
}

/** Checks an uploaded photo or PDF, and stores its files. */
export async function stagePhoto(
  stage: StageFile,
  userId: string,
  bytes: Buffer,
): Promise<Record<string, string>> {
  const field = 'file';
  const stagePicture = async (picture: Buffer) => {
    const thumbnail = await toStoredJpeg(picture, field, userId, thumbnailSize);
    const [storagePath, thumbnailPath] = await Promise.all([
      stage('attachments', 'jpg', picture),
      stage('thumbnails', 'jpg', thumbnail),
    ]);
    return { storagePath, thumbnailPath };
  };
  if (bytes.length === 0 || isImage(bytes))
    return stagePicture(await toStoredJpeg(bytes, field, userId, storedPhotoSize));
  if (!isPdf(bytes)) {
    const message = 'The file is not a JPEG, PNG or WebP image, or a PDF';
    throw new HttpError(415, { code: 'image_type', message, field });
  }
  const { firstPage, pageCount } = await previewOfPdf(bytes, field, userId);
  const pdfPath = await stage('attachments', 'pdf', bytes);
  return { ...(await stagePicture(firstPage)), pdfPath, pageCount: String(pageCount) };
}

/** What `stagePhoto` stored, as the columns of an attachment or a receipt. */
export const storedFiles = ({
  storagePath = '',
  thumbnailPath = '',
  pdfPath,
  pageCount,
}: Record<string, string>) => ({
  storagePath,
  thumbnailPath,
  ...(pdfPath && { pdfPath, pageCount: Number(pageCount) }),
});

export async function openPhoto(files: FileStore, paths: PhotoPaths, size?: FileSize): Promise<Download> {
  const pdfPath = size === 'original' ? paths.pdfPath : null;
  const content = await files.read(pdfPath ?? (size === 'thumb' ? paths.thumbnailPath : paths.storagePath));
  if (!content) throw notFound('Photo');
  return pdfPath
    ? { type: 'application/pdf', content, fileName: 'receipt.pdf' }
    : { type: 'image/jpeg', content };
}
