import { JPEG_QUALITY, sizeToSend, type PreparedImage, type PrepareOptions } from './image-size';

/** Drawn here, because the manipulator's browser build turns transparency black and keeps a PNG of every step. */
export async function prepareImage(uri: string, { rotate = 0 }: PrepareOptions = {}): Promise<PreparedImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const drawn = sizeToSend(bitmap);
    const size = rotate % 180 === 0 ? drawn : { width: drawn.height, height: drawn.width };
    const canvas = new OffscreenCanvas(size.width, size.height);
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('This browser cannot draw images');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, size.width, size.height);
    pen.translate(size.width / 2, size.height / 2);
    pen.rotate((rotate * Math.PI) / 180);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, -drawn.width / 2, -drawn.height / 2, drawn.width, drawn.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), ...size };
  } finally {
    bitmap.close();
  }
}
