import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

const MOST_AT_ONCE = 20;

/** The look and the work of an Add receipt control, and the sheet to draw beside it. */
export function useAddReceipt() {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return {
    action: { icon: 'receipt-outline', label: t('receipts.add'), onPress: () => setChoosing(true) } as const,
    sheet: choosing && <PhotoSourceSheet room={MOST_AT_ONCE} onClose={() => setChoosing(false)} />,
  };
}
