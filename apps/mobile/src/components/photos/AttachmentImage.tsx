import type { StyleProp, ViewStyle } from 'react-native';
import { usePhotoFile } from '../../features/photos/application/photo-files';
import type { PhotoRef } from '../../features/photos/domain/photo-ref';
import { Picture } from './Picture';

interface Props extends PhotoRef {
  size?: 'thumb';
  style?: StyleProp<ViewStyle>;
}

/** A photo that the bank holds. Give it a size, and put the label on the control around it. */
export function AttachmentImage({ size, style, ...photo }: Props) {
  const { uri, failed } = usePhotoFile(photo, size ?? 'full');
  return <Picture key={photo.id} uri={uri} failed={failed} style={style} />;
}
