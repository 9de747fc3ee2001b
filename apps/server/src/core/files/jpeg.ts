import type { Size } from '@bank/contract/attachments';

export async function openImage(bytes: Uint8Array) {
  const { default: sharp } = await import('sharp');
  // No upload is decoded twice, so the library's cache would only hold memory.
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
}

/** An upright JPEG of that size with no metadata. A picture of a longer shape keeps its top. */
export async function encodeJpeg(bytes: Uint8Array, { width, height }: Size): Promise<Buffer> {
  return (await openImage(bytes))
    .resize(width, height, { position: 'top' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}
