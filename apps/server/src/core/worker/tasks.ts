import { encodeJpeg } from '../files/jpeg';

/** What the worker can do. Each task loads only its own libraries. */
export const tasks = {
  encodeJpeg,
  listPostalCodes: async () => (await import('./postal-codes')).listPostalCodes(),
  previewPdf: async (pdf: Uint8Array) => (await import('./pdf')).previewPdf(pdf),
  readPdf: async (pdf: Uint8Array) => (await import('./pdf')).readPdf(pdf),
  readPhoto: async (photo: Uint8Array) => (await import('./ocr')).readPhoto(photo),
};

export type Tasks = typeof tasks;

export interface Order {
  name: keyof Tasks;
  args: unknown[];
}
