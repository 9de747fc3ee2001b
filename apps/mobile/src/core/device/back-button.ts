import { BackHandler } from 'react-native';

/** Takes Android's Back until the returned function is called. The latest listener wins. */
export function captureBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** What Back does at the root: it sends the app to the background. */
export const leaveApp = (): void => BackHandler.exitApp();
