import { setStringAsync } from 'expo-clipboard';

/** False if the system would not take it. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);
