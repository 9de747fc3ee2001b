export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;
/** Stored images are at most this many pixels on their long edge. */
export const IMAGE_LONG_EDGE = 1600;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
/** Ten years of ten accounts, so that a caller who reads one page has them all. */
export const STATEMENTS_PAGE_SIZE = 1200;
