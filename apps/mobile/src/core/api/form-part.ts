import type { Upload } from './api-client';

/** React Native's XMLHttpRequest reads the file itself, and Android needs the type. */
export const formPart = ({ uri }: Upload): Promise<Blob> =>
  Promise.resolve({ uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob);
