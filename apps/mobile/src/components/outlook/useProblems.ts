import { formatMoney, toCents } from '@bank/contract/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { markRejectionSeen, useDeposits } from '../../features/deposits/application/deposits';
import { markFailureSeen, useUnseenFailures } from '../../features/movements/application/movements';
import { useAccountTitle } from '../movements/useAccountTitle';

export interface Problem {
  id: string;
  title: string;
  reason: string | null;
  open: () => void;
  dismiss: () => Promise<void>;
}

/** What failed or was rejected, until the user has seen it. */
export function useProblems(): Problem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleOf = useAccountTitle();
  const failures = useUnseenFailures().map((movement) => ({
    id: movement.id,
    title: t('outlook.failed', {
      kind: t(`movements.kinds.${movement.kind}`),
      amount: formatMoney(toCents(movement.amount)),
      name: movement.payee?.name ?? titleOf(movement.toAccountId),
    }),
    reason: movement.failureReason,
    open: () => navigation.navigate('Movement', { movement }),
    dismiss: () => markFailureSeen(movement.id),
  }));
  const rejections = (useDeposits().items ?? [])
    .filter(({ status, rejectionSeen }) => status === 'rejected' && !rejectionSeen)
    .map((deposit) => ({
      id: deposit.id,
      title: t('outlook.rejected', { amount: formatMoney(toCents(deposit.amount)) }),
      reason: deposit.rejectReason,
      open: () => navigation.navigate('DepositReceipt', { deposit }),
      dismiss: () => markRejectionSeen(deposit.id),
    }));
  return [...failures, ...rejections];
}
