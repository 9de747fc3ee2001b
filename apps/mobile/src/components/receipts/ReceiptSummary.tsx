import { toCents } from '@bank/contract/money';
import type { Receipt } from '@bank/contract/wire/receipts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../core/i18n/dates';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useTextWidth } from '../../theme/useTextWidth';
import { Money } from '../kit/Money';
import { Pill } from '../kit/Pill';
import { SideBySide } from '../kit/SideBySide';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { AttachmentImage } from '../photos/AttachmentImage';
import { PdfMark } from '../photos/PdfMark';
import { PhotoViewer } from '../photos/PhotoViewer';
import { tile } from '../photos/tile-style';

const WORDS_WIDTH = 130;

const TONES = {
  reading: 'info',
  toChoose: 'warning',
  unread: 'warning',
  waiting: 'neutral',
  bank: 'success',
  user: 'success',
} as const;

function statusOf({ state, filedBy, charges, total }: Receipt): keyof typeof TONES {
  if (filedBy) return filedBy;
  if (state === 'reading') return state;
  if (charges.length > 0) return 'toChoose';
  return total === null ? 'unread' : 'waiting';
}

/** What the bank read on a receipt, beside its picture, which opens. */
export function ReceiptSummary({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState(false);
  const { id, merchant, date, total, pageCount } = receipt;
  const photo = { id, transactionId: null, kind: 'receipt', pageCount } as const;
  const status = statusOf(receipt);
  return (
    <View style={styles.summary}>
      <Tappable
        aria-label={merchant ? t('receipts.openFrom', { merchant }) : t('receipts.open')}
        onPress={() => setViewing(true)}
        style={[tile.square, { borderColor: useColors().outline }]}
      >
        <AttachmentImage id={id} transactionId={null} size="thumb" style={StyleSheet.absoluteFill} />
        {pageCount !== null && <PdfMark />}
      </Tappable>
      <View style={[styles.words, { flexBasis: useTextWidth(WORDS_WIDTH) }]}>
        <SideBySide align="baseline" beside={total !== null && <Money amount={toCents(total)} />}>
          <Text variant="row">{merchant ?? t('photos.kinds.receipt')}</Text>
        </SideBySide>
        {date !== null && (
          <Text variant="detail" ink="second">
            {formatDay(date)}
          </Text>
        )}
        <View style={styles.status}>
          <Pill label={t(`receipts.statuses.${status}`)} tone={TONES[status]} />
        </View>
      </View>
      {viewing && <PhotoViewer photos={[photo]} photo={photo} onShow={(shown) => setViewing(shown === id)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  words: { flexGrow: 1, maxWidth: '100%', gap: space.xs },
  status: { flexDirection: 'row' },
});
