import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhoto } from '../../features/photos/application/attachments';
import { IconButton } from '../kit/IconButton';
import { Dialog } from '../overlays/Dialog';

/** For a receipt that will never have a charge, as one paid in cash. */
export function DeleteReceiptButton({ id, disabled }: { id: string; disabled: boolean }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        ink="error"
        label={t('common.delete')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          needsConnection
          icon="trash-outline"
          title={t('receipts.deleteTitle')}
          body={t('photos.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePhoto({ id, transactionId: null })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
