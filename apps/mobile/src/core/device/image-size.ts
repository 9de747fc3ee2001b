import { IMAGE_LONG_EDGE } from '@bank/contract/limits';

export interface Size {
  width: number;
  height: number;
}

export interface PreparedImage extends Size {
  uri: string;
}

export interface PrepareOptions {
  /** Degrees clockwise, in quarter turns. */
  rotate?: number;
  /** Width over height. A turned picture that is taller than this loses equal parts of its top and bottom. */
  trimTo?: number;
}

export const JPEG_QUALITY = 0.85;

/** The size that a picture is sent at. It is never enlarged. */
export function sizeToSend({ width, height }: Size): Size {
  const scale = Math.min(1, IMAGE_LONG_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const trimmedSize = ({ width, height }: Size, trimTo = 0): Size => ({
  width,
  height: Math.min(height, Math.round(width / trimTo)),
});
