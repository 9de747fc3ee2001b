import type { StyleProp, ViewStyle } from 'react-native';
import { usePhotoFile } from '../../features/photos/application/photo-files';
import { Picture } from './Picture';

interface Props {
  id: string;
  size?: 'thumb';
  style?: StyleProp<ViewStyle>;
}

/** A photo that the bank holds. Give it a size, and put the label on the control around it. */
export function AttachmentImage({ id, size, style }: Props) {
  const { uri, failed } = usePhotoFile(id, size ?? 'full');
  return <Picture key={id} uri={uri} failed={failed} style={style} />;
}
