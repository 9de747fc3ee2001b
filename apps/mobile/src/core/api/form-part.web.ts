import type { Upload } from './api-client';

export const formPart = async ({ uri }: Upload): Promise<Blob> => (await fetch(uri)).blob();
