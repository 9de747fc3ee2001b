import { formatMoney, toCents } from '@bank/contract/money';
import type { Movement } from '@bank/contract/wire/movements';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { depositSubmission } from '../../features/deposits/application/deposits';
import { movementSubmission, useUnseenFailures } from '../../features/movements/application/movements';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { UnsettledNotice } from '../submissions/UnsettledNotice';
import { useRecipientName } from './useAccountTitle';

function FailureNotice({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('movements.failedNotice', {
    kind: t(`movements.kinds.${movement.kind}`),
    amount: formatMoney(toCents(movement.amount)),
    name: useRecipientName(movement),
  });
  return (
    <Notice tone="error" title={title} detail={movement.failureReason ?? undefined}>
      <Button
        compact
        variant="secondary"
        label={t('movements.view')}
        onPress={() => navigation.navigate('Movement', { movement })}
      />
    </Notice>
  );
}

/** For Home, which is the first screen after every start: what failed, and what an earlier run left unsettled. */
export function MovementNotices() {
  const navigation = useNavigation();
  useEffect(() => {
    void movementSubmission.restore().then((found) => found && navigation.navigate('SendMovement', {}));
    void depositSubmission.restore().then((found) => found && navigation.navigate('SendDeposit', {}));
  }, [navigation]);
  return (
    <>
      <UnsettledNotice submission={movementSubmission} />
      <UnsettledNotice submission={depositSubmission} />
      {useUnseenFailures().map((movement) => (
        <FailureNotice key={movement.id} movement={movement} />
      ))}
    </>
  );
}
