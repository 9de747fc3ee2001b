import { storedCheckSize } from '@bank/contract/attachments';
import { JPEG_QUALITY, trimmedSize, type PreparedImage, type PrepareOptions } from './image-size';

/** Drawn here, because the manipulator's browser build turns transparency black and keeps a PNG of every step. */
export async function prepareImage(
  uri: string,
  { rotate = 0, trimTo, fit = storedCheckSize }: PrepareOptions = {},
): Promise<PreparedImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const turned = rotate % 180 === 0 ? bitmap : { width: bitmap.height, height: bitmap.width };
    const kept = trimmedSize(turned, trimTo);
    const size = fit(kept);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('This browser cannot draw images');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, size.width, size.height);
    pen.translate(size.width / 2, size.height / 2);
    pen.scale(size.width / kept.width, size.height / kept.height);
    pen.rotate((rotate * Math.PI) / 180);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), ...size };
  } finally {
    bitmap.close();
  }
}
