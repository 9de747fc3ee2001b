import { MAX_ATTACHMENTS } from '@bank/contract/attachments';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { subjectOf } from '../../features/drafts/domain/draft';
import { usePhotos } from '../../features/photos/application/usePhotos';
import { space } from '../../theme/tokens';
import { SectionCaption } from '../kit/RowGroup';
import { Text } from '../kit/Text';
import { FiledLine } from '../receipts/FiledLine';
import { AddPhotoLine, AddPhotoTile } from './AddPhoto';
import { FailedUploads } from './FailedUploads';
import { LeftOutNotice } from './LeftOutNotice';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoStrip } from './PhotoStrip';

export function PhotosSection({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { photos, notOnPhone, taken, room } = usePhotos(row);
  const [choosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);
  const limit = MAX_ATTACHMENTS;
  const hints = [
    notOnPhone > 0 && !online && t('photos.elsewhere', { count: notOnPhone }),
    room === 0 && t('photos.full', { limit }),
  ].filter(Boolean);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionCaption>{t('photos.title')}</SectionCaption>
        <Text variant="caption" ink="second">
          {t('photos.count', { taken, limit })}
        </Text>
      </View>
      {taken === 0 ? (
        <AddPhotoLine onPress={choose} />
      ) : (
        <PhotoStrip photos={photos}>{room > 0 && <AddPhotoTile onPress={choose} />}</PhotoStrip>
      )}
      {hints.length > 0 && (
        <Text variant="detail" ink="second">
          {hints.join(' ')}
        </Text>
      )}
      <LeftOutNotice transactionId={row.id} />
      {photos.map(
        ({ id, filedBy }, index) =>
          filedBy && <FiledLine key={id} id={id} filedBy={filedBy} number={index + 1} />,
      )}
      <FailedUploads photos={photos} />
      {choosing && (
        <PhotoSourceSheet subject={subjectOf(row)} room={room} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
