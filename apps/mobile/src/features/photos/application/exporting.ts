import { shareDocument } from '../../../core/device/documents';
import { addToPhotoLibrary } from '../../../core/device/photo-library';
import { loadPhotoBytes } from './photo-files';
import type { ShownPhoto } from './usePhotos';

const fileOf = async ({ id, kind }: ShownPhoto) => ({
  name: `${kind}-${id.slice(-6)}.jpg`,
  type: 'image/jpeg',
  bytes: await loadPhotoBytes(id),
});

export const sharePhoto = async (photo: ShownPhoto): Promise<void> => shareDocument(await fileOf(photo));

export const savePhotoToLibrary = async (photo: ShownPhoto) => addToPhotoLibrary(await fileOf(photo));
