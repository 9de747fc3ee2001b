import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { ShownPhoto } from '../../features/photos/application/usePhotos';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useAnnouncement } from '../feedback/announcements';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';
import { Overlay } from '../overlays/Overlay';
import { PhotoActions } from './PhotoActions';
import { useStage, ViewedPhoto } from './ViewedPhoto';

const MAX_ZOOM = 5;

interface Props {
  transactionId: string;
  photos: ShownPhoto[];
  photo: ShownPhoto;
  /** Undefined closes the viewer. */
  onShow: (id: string | undefined) => void;
}

function Viewer({ transactionId, photos, photo, onShow }: Props) {
  const { t } = useTranslation();
  const { page, skeleton } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const stage = useStage();
  const ids = photos.map(({ id }) => id);
  const index = ids.indexOf(photo.id);
  const position = t('photos.position', { number: index + 1, count: ids.length });
  useAnnouncement(position);
  const step = (by: 1 | -1) => {
    gallery.current?.setIndex(index + by);
    onShow(ids[index + by]);
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('photos.viewer')}
      style={[styles.fill, { backgroundColor: page, paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} onPress={() => onShow(undefined)} />
        <View role="status" style={styles.title}>
          <Text variant="heading" role="heading">
            {position}
          </Text>
        </View>
        {ids.length > 1 && (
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
        )}
      </View>
      <View onLayout={stage.onLayout} style={[styles.stage, { backgroundColor: skeleton }]}>
        {/* The gallery keeps its place as an offset, which is wrong once the list changes. */}
        <Gallery
          key={ids.join()}
          ref={gallery}
          data={ids}
          initialIndex={index}
          maxScale={MAX_ZOOM}
          gap={space.gutter}
          tapOnEdgeToItem={false}
          keyExtractor={(id) => id}
          onIndexChange={(shown) => onShow(ids[shown])}
          renderItem={(id, at) => (
            <ViewedPhoto
              id={id}
              stage={stage.size}
              label={t('photos.position', { number: at + 1, count: ids.length })}
            />
          )}
        />
      </View>
      <PhotoActions key={photo.id} transactionId={transactionId} photo={photo} />
    </View>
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  title: { flex: 1, marginLeft: space.xs },
  stage: { flex: 1, overflow: 'hidden' },
});
