import { shareDocument } from '../../../core/device/documents';
import { addToPhotoLibrary } from '../../../core/device/photo-library';
import { loadPhotoBytes } from './photo-files';
import type { ShownPhoto } from './shown-photo';

export const fileNameOf = ({ id, kind }: ShownPhoto, extension: string) =>
  `${kind}-${id.slice(-6)}.${extension}`;

const fileOf = async (photo: ShownPhoto) => ({
  name: fileNameOf(photo, 'jpg'),
  type: 'image/jpeg',
  bytes: await loadPhotoBytes(photo),
});

export const sharePhoto = async (photo: ShownPhoto): Promise<void> => shareDocument(await fileOf(photo));

export const savePhotoToLibrary = async (photo: ShownPhoto) => addToPhotoLibrary(await fileOf(photo));
