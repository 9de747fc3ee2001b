import { formatMoney, toCents } from '@bank/contract/money';
import type { Movement } from '@bank/contract/wire/movements';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovements } from '../../features/movements/application/movements';
import { recentOf, scheduledOf } from '../../features/movements/domain/outlook';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';
import { Button } from '../kit/Button';
import { StatusList, StatusRow } from '../submissions/StatusList';
import { CancelDialog } from './CancelDialog';
import { KIND_LOOKS, pillTone, repeatInWords } from './movement-looks';
import { useAccountTitle, useRecipientName } from './useAccountTitle';

function MovementRow({ movement, onCancel }: { movement: Movement; onCancel: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, amount, status, scheduledFor, failureReason, repeat } = movement;
  const words = { amount: formatMoney(toCents(amount)), name: useRecipientName(movement) };
  const source = t('movements.fromNamed', { name: useAccountTitle()(movement.fromAccountId) });
  const actions = (
    <>
      <Button
        compact
        needsConnection
        variant="secondary"
        label={t('movements.edit.button')}
        aria-label={t('movements.edit.row', words)}
        onPress={() => navigation.navigate('EditMovement', { movement })}
      />
      <Button
        compact
        needsConnection
        variant="destructive"
        label={t(repeat?.nextOn ? 'movements.series.skipOrStop' : 'common.cancel')}
        aria-label={t(repeat?.nextOn ? 'movements.series.skipOrStopRow' : 'movements.cancelRow', words)}
        onPress={onCancel}
      />
    </>
  );
  return (
    <StatusRow
      {...KIND_LOOKS[kind]}
      title={t('movements.toNamed', words)}
      detail={repeat ? `${source}\n${repeatInWords(repeat)}` : source}
      amount={amount}
      day={scheduledFor}
      status={{ label: t(`movements.statuses.${status}`), tone: pillTone(status) }}
      reason={failureReason}
      onPress={() => navigation.navigate('Movement', { movement })}
      action={status === 'scheduled' && actions}
    />
  );
}

export function MovementList() {
  const { t } = useTranslation();
  const movements = useMovements();
  const [canceling, setCanceling] = useState<Movement>();
  const { items } = movements;
  if (!items) return <NotLoaded {...movements} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('movements.emptyTitle')}
        body={t('movements.emptyBody')}
      />
    );
  }
  const row = (movement: Movement) => (
    <MovementRow movement={movement} onCancel={() => setCanceling(movement)} />
  );
  return (
    <>
      <StatusList caption={t('movements.scheduledList')} items={scheduledOf(items)} row={row} />
      <StatusList caption={t('movements.recentList')} items={recentOf(items)} row={row} />
      {canceling && <CancelDialog movement={canceling} onClose={() => setCanceling(undefined)} />}
    </>
  );
}
