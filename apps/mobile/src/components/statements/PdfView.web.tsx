import { Asset } from 'expo-asset';
import viewerPage from 'pdf-viewer-page';
import { useEffect, useRef } from 'react';
import type { PdfViewProps } from './pdf-view-props';
import { answerViewer } from './viewer-messages';

/** The page that Android uses, in a frame that cannot reach the app's storage. */
export function PdfView(props: PdfViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const hear = ({ source, data }: MessageEvent) => {
      const page = frame.current?.contentWindow;
      // A sandboxed frame has no origin to name.
      if (page && source === page) answerViewer(data, props, (pdf) => page.postMessage(pdf, '*'));
    };
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  }, [props]);
  return (
    <iframe
      ref={frame}
      title={props.title}
      src={Asset.fromModule(viewerPage).uri}
      sandbox="allow-scripts"
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
