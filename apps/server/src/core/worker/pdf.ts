import { fileURLToPath } from 'node:url';
import { MAX_PDF_PAGES, storedPhotoSize } from '@bank/contract/attachments';
import { MAX_RECEIPT_TEXT, MAX_SCANNED_PAGES } from '@bank/contract/receipts';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { joinLines } from './lines';

/** A scanner may stamp its name or a page number on a picture. A page with no more text than that is a scan. */
const LEAST_OWN_TEXT = 40;

const libraryFolder = (name: string) =>
  fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));

const openPdf = (bytes: Uint8Array) =>
  getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    cMapUrl: libraryFolder('cmaps'),
    standardFontDataUrl: libraryFolder('standard_fonts'),
    wasmUrl: libraryFolder('wasm'),
  }).promise;

/** As a JPEG of the size that a sharp photo of the page would be stored at. */
async function draw(page: PDFPageProxy): Promise<Buffer> {
  const large = page.getViewport({ scale: 10 });
  const { width, height } = storedPhotoSize(large);
  const canvas = createCanvas(width, height);
  await page.render({ canvas, viewport: large.clone({ scale: (large.scale * width) / large.width }) })
    .promise;
  return canvas.encode('jpeg', 85);
}

export type PdfProblem = 'encrypted' | 'too_long' | 'damaged';

/** The first page as a picture, or why the file cannot be taken. */
export async function previewPdf(
  bytes: Uint8Array,
): Promise<{ firstPage: Buffer; pageCount: number } | PdfProblem> {
  try {
    const pdf = await openPdf(bytes);
    if (pdf.numPages > MAX_PDF_PAGES) return 'too_long';
    for (let number = 2; number <= pdf.numPages; number++) await pdf.getPage(number);
    return { firstPage: await draw(await pdf.getPage(1)), pageCount: pdf.numPages };
  } catch (error) {
    return error instanceof Error && error.name === 'PasswordException' ? 'encrypted' : 'damaged';
  }
}

async function ownText(page: PDFPageProxy): Promise<string> {
  const { transform } = page.getViewport({ scale: 1 });
  const pieces = (await page.getTextContent()).items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const { str: text, width, height } = item;
    const [run = 1, rise = 0, , , left = 0, base = 0] = Util.transform(transform, item.transform) as number[];
    const angle = Math.atan2(rise, run);
    const middle = { x: left + (Math.cos(angle) * width) / 2, y: base + (Math.sin(angle) * width) / 2 };
    return { text, ...middle, width, height, angle };
  });
  return joinLines(pieces);
}

/** Each page's own text, or for a scan what the picture says. */
export async function readPdf(bytes: Uint8Array): Promise<string> {
  const pdf = await openPdf(bytes);
  let text = '';
  let scans = 0;
  for (let number = 1; number <= pdf.numPages && text.length < MAX_RECEIPT_TEXT; number++) {
    const page = await pdf.getPage(number);
    let pageText = await ownText(page);
    if (pageText.length < LEAST_OWN_TEXT && scans < MAX_SCANNED_PAGES) {
      scans++;
      pageText = await (await import('./ocr')).readPhoto(await draw(page));
    }
    text += `${pageText}\n`;
    page.cleanup();
  }
  return text.slice(0, MAX_RECEIPT_TEXT);
}
