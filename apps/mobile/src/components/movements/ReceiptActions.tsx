import { formatMoney, toCents } from '@bank/contract/money';
import type { Movement } from '@bank/contract/wire/movements';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import { appInfo } from '../../core/config/app-info';
import { shareText } from '../../core/device/share-text';
import { copyAndTell } from '../feedback/copying';
import { OfflineNotice } from '../feedback/Notice';
import { toastError } from '../feedback/toast';
import { ActionSquares, type SquareAction } from '../kit/ActionSquares';
import { CancelDialog } from './CancelDialog';
import { useMovementFacts } from './useMovementFacts';
import { useOpenForm } from './useOpenForm';

export function ReceiptActions({ movement, headline }: { movement: Movement; headline: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = useOpenForm();
  const disabled = !useOnline();
  const [canceling, setCanceling] = useState<Movement>();
  const { kind, status, repeat } = movement;
  const text = [
    appInfo.bankName,
    `${headline}: ${formatMoney(toCents(movement.amount))}`,
    ...useMovementFacts(movement).map(({ label, value }) => `${label}: ${value}`),
    `${t('movements.code')}: ${movement.confirmationCode}`,
  ].join('\n');
  const share = () =>
    shareText ? void shareText(text).catch(toastError) : copyAndTell(t('movements.receipt'), text);
  const actions: SquareAction[] =
    status === 'scheduled'
      ? [
          {
            icon: 'create-outline',
            label: t('movements.edit.button'),
            disabled,
            onPress: () => navigation.navigate('EditMovement', { movement }),
          },
          {
            icon: 'close-circle-outline',
            label: t(repeat?.nextOn ? 'movements.series.skipOrStop' : `movements.cancel.${kind}`),
            disabled,
            onPress: () => setCanceling(movement),
          },
        ]
      : [
          {
            icon: 'repeat-outline',
            label: t(`movements.again.${kind}`),
            onPress: () => openForm(kind, movement),
          },
        ];
  return (
    <>
      {status === 'scheduled' && <OfflineNotice />}
      <ActionSquares
        actions={[...actions, { icon: 'share-outline', label: t('common.share'), onPress: share }]}
      />
      {canceling && <CancelDialog movement={canceling} onClose={() => setCanceling(undefined)} />}
    </>
  );
}
