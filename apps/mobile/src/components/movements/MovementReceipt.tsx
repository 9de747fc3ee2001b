import type { Movement } from '@bank/contract/wire/movements';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { markFailureSeen, useMovement } from '../../features/movements/application/movements';
import { Notice } from '../feedback/Notice';
import { Headline } from '../submissions/Headline';
import { STATUS_LOOKS } from './movement-looks';
import { MovementFacts } from './MovementFacts';
import { ReceiptActions } from './ReceiptActions';

export function MovementReceipt({ opened }: { opened: Movement }) {
  const { t } = useTranslation();
  const movement = useMovement(opened);
  const { id, kind, status, failureReason, failureSeen } = movement;
  useEffect(() => {
    if (status === 'failed' && !failureSeen) void markFailureSeen(id);
  }, [id, status, failureSeen]);
  const headline = t(`movements.headlines.${status}`, { kind: t(`movements.kinds.${kind}`) });
  return (
    <>
      <Headline {...STATUS_LOOKS[status]} title={headline} amount={movement.amount} />
      {failureReason !== null && (
        <Notice tone="error" title={failureReason} detail={t('movements.moneyStays')} />
      )}
      <MovementFacts movement={movement} />
      <ReceiptActions movement={movement} headline={headline} />
    </>
  );
}
