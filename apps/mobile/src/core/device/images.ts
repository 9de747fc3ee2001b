import { storedCheckSize } from '@bank/contract/attachments';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, trimmedSize, type PreparedImage, type PrepareOptions } from './image-size';

/**
 * Writes a picture anew from its pixels, as an upright JPEG with no metadata. It does so
 * even for a small one, since iOS hands over HEIC and Android keeps the GPS position. The result is a temporary file.
 */
export async function prepareImage(
  uri: string,
  { rotate = 0, trimTo, fit = storedCheckSize }: PrepareOptions = {},
): Promise<PreparedImage> {
  const context = ImageManipulator.manipulate(uri);
  // Each of these holds a full-size bitmap until it is released.
  const held: { release: () => void }[] = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };
  try {
    if (rotate % 360 !== 0) context.rotate(rotate);
    // Only a render tells the size after the photo's own orientation is applied.
    let image = await render();
    const kept = trimmedSize(image, trimTo);
    const { width, height } = fit(kept);
    if (kept.height < image.height)
      context.crop({ ...kept, originX: 0, originY: Math.floor((image.height - kept.height) / 2) });
    if (width < kept.width || height < kept.height) context.resize(width >= height ? { width } : { height });
    if (width < image.width || height < image.height) image = await render();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const object of held) object.release();
  }
}
