import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { useMatchingPhotos } from '../../features/history/application/totals';
import { radius, space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { SectionCaption } from '../kit/RowGroup';
import { Tappable } from '../kit/Tappable';
import { AttachmentImage } from '../photos/AttachmentImage';

/** The photos of the matching transactions. Each opens its transaction. */
export function PhotoGrid({ filter }: { filter: TransactionFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos, failed, hasMore, busy, load } = useMatchingPhotos(filter);
  if (photos.length === 0 && !failed) return null;
  return (
    <>
      <SectionCaption>{t('history.tagPage.photos')}</SectionCaption>
      <View style={styles.grid}>
        {photos.map(({ id, transactionId, description, postedAt }) => (
          <Tappable
            key={id}
            aria-label={t('history.tagPage.photo', { description, day: formatDay(postedAt) })}
            onPress={() => navigation.navigate('Transaction', { transactionId })}
            style={styles.cell}
          >
            <AttachmentImage id={id} transactionId={transactionId} size="thumb" style={styles.photo} />
          </Tappable>
        ))}
      </View>
      {(hasMore || failed) && (
        <Button
          compact
          variant="link"
          label={t(failed ? 'history.tagPage.photosFailed' : 'history.tagPage.morePhotos')}
          busy={busy}
          needsConnection
          onPress={load}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '25%', padding: space.xs },
  photo: { aspectRatio: 1, borderRadius: radius.field },
});
