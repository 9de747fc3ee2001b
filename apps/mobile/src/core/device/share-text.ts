import { Share } from 'react-native';

/** Undefined where there is no share sheet. */
export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });
