import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { deviceState } from '../support/device-state';

/** `posted` lists the messages sent to the page. A test plays the page by calling the view's props. */
export const webView = deviceState('webview', () => ({ posted: [] }));

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: (message) => webView.posted.push(message) }));
  return <View testID="webview" {...props} />;
}
