import { formatMoney, toCents } from '@bank/contract/money';
import type { Movement } from '@bank/contract/wire/movements';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { cancelMovement, useMovements } from '../../features/movements/application/movements';
import { toast } from '../feedback/toast';
import { RadioRow } from '../inputs/RadioRow';
import { RowGroup } from '../kit/RowGroup';
import { Dialog } from '../overlays/Dialog';
import { useRecipientName } from './useAccountTitle';

/** Mount it apart from the item's row, so that it stays to say what happened if the item starts meanwhile. */
export function CancelDialog({ movement, onClose }: { movement: Movement; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, kind, amount, scheduledFor, repeat } = movement;
  const nextOn = repeat?.nextOn;
  const [choice, choose] = useState<'skip' | 'stop'>('skip');
  const words = {
    amount: formatMoney(toCents(amount)),
    name: useRecipientName(movement),
    day: formatDay(scheduledFor),
  };
  // It can be done without an answer here: by another phone, or by a try whose answer was lost.
  const now = useMovements().items?.find((item) => item.id === id);
  const isDone = now?.status === 'cancelled' && (choice === 'skip' || !now.repeat?.nextOn);
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);
  const cancel = async () => {
    const { status } = await cancelMovement(id, choice === 'stop');
    if (status === 'processing' || status === 'completed')
      toast({ title: t('movements.series.tooLate', words), news: true });
    else if (nextOn) toast({ title: t(`movements.series.${choice}.done`) });
    else toast({ title: t('movements.headlines.cancelled', { kind: t(`movements.kinds.${kind}`) }) });
  };
  return (
    <Dialog
      destructive
      needsConnection
      icon="close-circle-outline"
      title={t(nextOn ? 'movements.series.question' : `movements.cancelQuestion.${kind}`)}
      body={t('movements.cancelBody', words)}
      confirmLabel={t(nextOn ? `movements.series.${choice}.confirm` : `movements.cancel.${kind}`)}
      cancelLabel={t('movements.keep')}
      onConfirm={cancel}
      onClose={onClose}
    >
      {nextOn && (
        <RowGroup>
          {(['skip', 'stop'] as const).map((value) => (
            <RadioRow
              key={value}
              title={t(`movements.series.${value}.title`)}
              detail={t(`movements.series.${value}.detail`, { day: formatDay(nextOn) })}
              checked={choice === value}
              onPress={() => choose(value)}
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
