import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownPhoto } from '../../features/photos/application/shown-photo';
import { space } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: ShownPhoto[];
  /** More tiles, after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open the viewer. */
export function PhotoStrip({ photos, children }: Props) {
  const [openId, setOpenId] = useState<string>();
  const viewable = photos.filter(({ draft }) => draft?.converted !== false);
  const open = viewable.find(({ id }) => id === openId);
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} number={index + 1} onOpen={() => setOpenId(photo.id)} />
      ))}
      {children}
      {open && <PhotoViewer photos={viewable} photo={open} onShow={setOpenId} />}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m } });
