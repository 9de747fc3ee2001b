import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDrafts } from '../../features/drafts/application/drafts';
import { usePhotoFile } from '../../features/photos/application/photo-files';
import { hasPicture, isPdfPhoto, type ShownPhoto } from '../../features/photos/application/shown-photo';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { PdfMark } from './PdfMark';
import { Picture } from './Picture';
import { tile } from './tile-style';

interface Props {
  photo: ShownPhoto;
  /** Its place among the transaction's photos, from 1. */
  number: number;
  onOpen: () => void;
}

export function PhotoTile({ photo, number, onOpen }: Props) {
  const { id, kind, draft } = photo;
  const { t } = useTranslation();
  const { accent, backdrop, card, outline, tones } = useColors();
  const activity = useDrafts(({ activities }) => activities[id]);
  const viewable = draft?.converted !== false;
  const file = usePhotoFile(photo, 'thumb', hasPicture(photo));
  const uri = file.uri ?? file.standIn;
  const percent = Math.round(100 * (activity?.step === 'sending' ? (activity.progress ?? 0) : 0));
  const waiting = draft !== undefined && !activity;
  const kindName = t(`photos.kinds.${kind}`);
  return (
    <View style={tile.column}>
      <Tappable
        aria-label={t(isPdfPhoto(photo) ? 'photos.pdfTile' : 'photos.tile', { kind: kindName, number })}
        disabled={!viewable}
        onPress={onOpen}
        style={[tile.square, { borderColor: waiting ? tones.warning.text : outline }]}
      >
        <Picture
          uri={uri ?? (activity?.step === 'preparing' ? activity.originalUri : undefined)}
          failed={(file.failed && uri === undefined) || (waiting && !viewable)}
          style={StyleSheet.absoluteFill}
        />
        {isPdfPhoto(photo) && <PdfMark />}
        {activity && <View style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]} />}
      </Tappable>
      {activity && (
        <View
          accessible
          role="progressbar"
          aria-label={t(activity.step === 'sending' ? 'photos.uploading' : 'photos.preparing', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: card }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
        </View>
      )}
      <Text variant="tiny" ink={waiting ? 'warning' : 'second'}>
        {waiting ? t('drafts.notSent') : activity ? `${percent}%` : kindName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 56,
    width: 56,
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  bar: { height: '100%', minWidth: 4 },
});
