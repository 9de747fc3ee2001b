import { Share } from 'react-native';
import { whileInUse } from '../in-use';

/** Undefined where there is no share sheet. */
export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) =>
  whileInUse(Share.share({ message }));
