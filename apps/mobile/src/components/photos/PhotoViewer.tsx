import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { ShownPhoto } from '../../features/photos/application/shown-photo';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useAnnouncement } from '../feedback/announcements';
import { IconButton } from '../kit/IconButton';
import { Overlay } from '../overlays/Overlay';
import { FullScreen } from './FullScreen';
import { PhotoActions } from './PhotoActions';
import { useStage, ViewedPhoto } from './ViewedPhoto';

const MAX_ZOOM = 5;
/** Width over height. A longer receipt would be a sliver, so it fills the width and scrolls. */
const NARROWEST_TO_FIT = 0.4;

interface Props {
  photos: ShownPhoto[];
  photo: ShownPhoto;
  /** Undefined closes the viewer. */
  onShow: (id: string | undefined) => void;
}

function Viewer({ photos, photo, onShow }: Props) {
  const { t } = useTranslation();
  const { skeleton } = useColors();
  const { bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const stage = useStage();
  const [shapes, setShapes] = useState<Record<string, number>>({});
  const ids = photos.map(({ id }) => id);
  const index = ids.indexOf(photo.id);
  const position = t('photos.position', { number: index + 1, count: ids.length });
  useAnnouncement(position);
  const step = (by: 1 | -1) => {
    gallery.current?.setIndex(index + by);
    onShow(ids[index + by]);
  };
  const page = (shown: ShownPhoto, at: number, room = stage.size) => (
    <ViewedPhoto
      photo={shown}
      label={t('photos.position', { number: at + 1, count: ids.length })}
      stage={room}
      shape={shapes[shown.id]}
      onShape={(shape) => setShapes((known) => ({ ...known, [shown.id]: shape }))}
    />
  );
  const shape = shapes[photo.id] ?? 1;
  const { width } = stage.size;
  const steps = ids.length > 1 && (
    <>
      <IconButton
        icon="chevron-back"
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('photos.next')}
        disabled={index === ids.length - 1}
        onPress={() => step(1)}
      />
    </>
  );
  return (
    <FullScreen label={t('photos.viewer')} title={position} actions={steps} onClose={() => onShow(undefined)}>
      <View onLayout={stage.onLayout} style={[styles.stage, { backgroundColor: skeleton }]}>
        {shape < NARROWEST_TO_FIT ? (
          <ScrollView key={photo.id} tabIndex={0}>
            {page(photo, index, { width, height: width / shape })}
          </ScrollView>
        ) : (
          // The gallery keeps its place as an offset, which is wrong once the list changes.
          <Gallery
            key={ids.join()}
            ref={gallery}
            data={photos}
            initialIndex={index}
            maxScale={MAX_ZOOM}
            gap={space.gutter}
            tapOnEdgeToItem={false}
            keyExtractor={({ id }) => id}
            onIndexChange={(shown) => onShow(ids[shown])}
            renderItem={(shown, at) => page(shown, at)}
          />
        )}
      </View>
      <View style={{ paddingBottom: bottom }}>
        <PhotoActions key={photo.id} photo={photo} />
      </View>
    </FullScreen>
  );
}

/** Full screen, with swipe, pinch and double-tap zoom. It is drawn in the app's own tree, so the lock covers it. */
export function PhotoViewer(props: Props) {
  return (
    <Overlay onClose={() => props.onShow(undefined)}>
      <Viewer {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
