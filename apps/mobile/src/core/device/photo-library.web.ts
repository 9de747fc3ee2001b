// A browser has no photo library, so the picture is downloaded.
export { saveDocument as addToPhotoLibrary } from './documents';
