import { pickFromLibrary } from './photo-picker';

export const pickCheckFile: (() => Promise<string | undefined>) | undefined = async () =>
  (await pickFromLibrary(1))[0]?.uri;
