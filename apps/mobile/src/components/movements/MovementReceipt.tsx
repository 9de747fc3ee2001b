import type { Movement } from '@bank/contract/wire/movements';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { markFailureSeen, useMovement } from '../../features/movements/application/movements';
import { Notice, OfflineNotice } from '../feedback/Notice';
import { Headline } from '../submissions/Headline';
import { CancelMovementButton } from './CancelMovementButton';
import { STATUS_LOOKS } from './movement-looks';
import { MovementFacts } from './MovementFacts';

export function MovementReceipt({ opened }: { opened: Movement }) {
  const { t } = useTranslation();
  const movement = useMovement(opened);
  const { id, kind, status, failureReason, failureSeen } = movement;
  useEffect(() => {
    if (status === 'failed' && !failureSeen) void markFailureSeen(id);
  }, [id, status, failureSeen]);
  return (
    <>
      <Headline
        {...STATUS_LOOKS[status]}
        title={t(`movements.headlines.${status}`, { kind: t(`movements.kinds.${kind}`) })}
        amount={movement.amount}
      />
      {failureReason !== null && (
        <Notice tone="error" title={failureReason} detail={t('movements.moneyStays')} />
      )}
      <MovementFacts movement={movement} />
      {status === 'scheduled' && (
        <>
          <OfflineNotice />
          <CancelMovementButton movement={movement} />
        </>
      )}
    </>
  );
}
