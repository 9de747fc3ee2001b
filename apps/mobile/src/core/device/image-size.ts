import type { Size } from '@bank/contract/attachments';

export interface PreparedImage extends Size {
  uri: string;
}

export interface PrepareOptions {
  /** Degrees clockwise, in quarter turns. */
  rotate?: number;
  /** Width over height. A turned picture that is taller than this loses equal parts of its top and bottom. */
  trimTo?: number;
  /** The size to send it at. A check's, unless given. */
  fit?: (size: Size) => Size;
}

export const JPEG_QUALITY = 0.85;

export const trimmedSize = ({ width, height }: Size, trimTo = 0): Size => ({
  width,
  height: Math.min(height, Math.round(width / trimTo)),
});
