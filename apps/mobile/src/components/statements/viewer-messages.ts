import { base64 } from '@scure/base';
import type { PdfViewProps } from './pdf-view-props';

/** Acts on a word from the pdf.js page. */
export function answerViewer(word: unknown, view: PdfViewProps, send: (pdf: string) => void): void {
  if (word === 'ready') send(base64.encode(view.document.bytes));
  if (word === 'shown') view.onShown();
  if (word === 'failed') view.onFailed();
}
