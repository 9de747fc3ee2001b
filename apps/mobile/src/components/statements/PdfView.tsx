import { useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import { removeTemporaryFile, writeTemporaryFile } from '../../core/storage/temporary-files';
import type { PdfViewProps } from './pdf-view-props';

const fileName = (uri: string) => uri.slice(uri.lastIndexOf('/'));

/** iOS draws a PDF itself, but only from a file, which lasts while it is on screen. */
export function PdfView({ document: { name, bytes }, title, onShown, onFailed }: PdfViewProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const written = writeTemporaryFile(name, bytes);
    written.then(setUri, onFailed);
    return () => void written.then(removeTemporaryFile, () => undefined);
  }, [name, bytes, onFailed]);
  if (!uri) return null;
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      // An address outside this list would be opened in another app, so the check below does the refusing.
      originWhitelist={['*']}
      // The folder may come back under another spelling, since /var is a link.
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:') && fileName(url) === fileName(uri)}
      allowingReadAccessToURL={uri}
      incognito
      onLoad={onShown}
      onError={onFailed}
      onContentProcessDidTerminate={onFailed}
    />
  );
}
