import type { Document } from '../../core/device/document';

export interface PdfViewProps {
  document: Document;
  /** What a screen reader calls it. */
  title: string;
  /** These two must keep their identity between renders. */
  onShown: () => void;
  onFailed: () => void;
}
