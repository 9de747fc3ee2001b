import type { Movement } from '@bank/contract/wire/movements';
import { formatMoney, toCents } from '@bank/contract/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../core/api/api-error';
import { formatDay } from '../../core/i18n/dates';
import { cancelMovement } from '../../features/movements/application/movements';
import { toast, toastError } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Dialog } from '../overlays/Dialog';
import { useRecipientName } from './useAccountTitle';

export function CancelMovementButton({ movement, inRow }: { movement: Movement; inRow?: boolean }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { id, kind, amount, scheduledFor } = movement;
  const words = {
    amount: formatMoney(toCents(amount)),
    name: useRecipientName(movement),
    day: formatDay(scheduledFor),
  };
  const label = t(`movements.cancel.${kind}`);
  const cancel = async () => {
    try {
      await cancelMovement(id);
      toast({ title: t('movements.headlines.cancelled', { kind: t(`movements.kinds.${kind}`) }) });
    } catch (error) {
      // The item is no longer scheduled, so this button and its dialog are gone.
      if (hasCode(error, 'not_cancellable')) toastError(error);
      else throw error;
    }
  };
  return (
    <>
      <Button
        needsConnection
        compact={inRow}
        variant="destructive"
        label={inRow ? t('common.cancel') : label}
        aria-label={inRow ? t('movements.cancelRow', words) : label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          needsConnection
          icon="close-circle-outline"
          title={t(`movements.cancelQuestion.${kind}`)}
          body={t('movements.cancelBody', words)}
          confirmLabel={label}
          cancelLabel={t('movements.keep')}
          onConfirm={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
