import type { Size } from '@bank/contract/attachments';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { usePhotoFile } from '../../features/photos/application/photo-files';
import { hasPicture, type ShownPhoto } from '../../features/photos/application/shown-photo';
import { useColors } from '../../theme/useColors';
import { EmptyState } from '../feedback/EmptyState';

/** The room that the viewer has for a photo. */
export function useStage() {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setMeasured({ width: layout.width, height: layout.height });
  return { size: measured ?? window, onLayout };
}

interface Props {
  photo: ShownPhoto;
  label: string;
  stage: Size;
  /** Width over height, once `onShape` has told it. */
  shape: number | undefined;
  onShape: (shape: number) => void;
}

/** One page of the viewer. It takes the photo's own shape, so that zooming and panning stop at its edges. */
export function ViewedPhoto({ photo, label, stage, shape, onShape }: Props) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const file = usePhotoFile(photo, 'full', hasPicture(photo));
  const uri = file.uri ?? file.standIn;
  if (!hasPicture(photo))
    return <EmptyState icon="document-text-outline" tone="neutral" title={t('photos.pdf')} />;
  if (uri === undefined && file.failed)
    return <EmptyState icon="image-outline" tone="neutral" title={t('photos.loadFailed')} />;
  if (uri === undefined)
    return <ActivityIndicator size="large" color={accent} aria-label={t('common.loading')} />;
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="contain"
      // Otherwise it is decoded at the size of the screen, and small print blurs when zoomed.
      allowDownscaling={false}
      onLoad={({ source }) => onShape(source.width / source.height)}
      style={fitContainer(shape ?? stage.width / stage.height, stage)}
    />
  );
}
