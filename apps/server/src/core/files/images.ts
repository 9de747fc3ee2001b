import { IMAGE_LONG_EDGE, MAX_IMAGE_PIXELS } from '@bank/contract/limits';
import { HttpError } from '../errors';

const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/; // JPEG, PNG, WebP

/** Re-encodes an upload as an upright JPEG with no metadata, never enlarged. `field` names it in refusals. */
export async function toStoredJpeg(
  bytes: Buffer,
  field: string,
  longEdge = IMAGE_LONG_EDGE,
): Promise<Buffer> {
  const refuse = (status: number, code: string, message: string) =>
    new HttpError(status, { code, message, field });
  if (bytes.length === 0) throw refuse(415, 'image_empty', 'The image is empty');
  // Checked first, so that no other decoder ever sees an upload.
  if (!SIGNATURE.test(bytes.toString('hex', 0, 12))) {
    throw refuse(415, 'image_type', 'The file is not a JPEG, PNG or WebP image');
  }
  const damaged = () => {
    throw refuse(415, 'image_damaged', 'The image is damaged or incomplete');
  };
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw refuse(413, 'image_too_large', `The image has more than ${MAX_IMAGE_PIXELS / 1e6} megapixels`);
  }
  return image
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(damaged);
}
