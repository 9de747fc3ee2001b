import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import viewerPage from 'pdf-viewer-page';
import { useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { PdfViewProps } from './pdf-view-props';
import { answerViewer } from './viewer-messages';

async function readViewerPage(): Promise<{ html: string }> {
  const { localUri } = await Asset.fromModule(viewerPage).downloadAsync();
  if (!localUri) throw new Error('The viewer page is missing from the app');
  return { html: await new File(localUri).text() };
}

/** Android's WebView cannot draw a PDF, so it runs our pdf.js page, with no access to files or the network. */
export function PdfView(props: PdfViewProps) {
  const { title, onFailed } = props;
  const view = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string }>();
  useEffect(() => void readViewerPage().then(setSource, onFailed), [onFailed]);
  if (!source) return null;
  return (
    <WebView
      ref={view}
      aria-label={title}
      source={source}
      // An address outside this list would be opened in another app, so the check below does the refusing.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) =>
        answerViewer(nativeEvent.data, props, (pdf) => view.current?.postMessage(pdf))
      }
      onError={onFailed}
      onRenderProcessGone={onFailed}
    />
  );
}
