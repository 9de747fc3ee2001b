import { formatMoney } from '@bank/contract/money';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../features/accounts/application/accounts';
import { useDeposits } from '../../features/deposits/application/deposits';
import { useMovements } from '../../features/movements/application/movements';
import { totalOf } from '../../features/movements/domain/outlook';
import { Text } from '../kit/Text';

/** The user's money that is in none of their balances just now. */
export function OnItsWay() {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlook' });
  const transfers = (useMovements().items ?? []).filter(
    ({ kind, status }) => kind === 'transfer' && status === 'processing',
  );
  const checks = (useDeposits().items ?? []).filter(
    ({ status }) => status === 'submitted' || status === 'under_review',
  );
  const [first, second] = (useAccounts().items ?? []).filter(({ id }) =>
    transfers.some(({ toAccountId }) => toAccountId === id),
  );
  const name = first && !second ? first.nickname : t('yourAccounts');
  const lines = [
    transfers.length > 0 && t('onItsWay', { amount: formatMoney(totalOf(transfers)), name }),
    checks.length > 0 && t('inChecks', { amount: formatMoney(totalOf(checks)) }),
  ];
  return lines.map(
    (line) =>
      line && (
        <Text key={line} variant="detail">
          {line}
        </Text>
      ),
  );
}
