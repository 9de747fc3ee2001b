import type { Deposit } from '@bank/contract/wire/deposits';
import { useTranslation } from 'react-i18next';
import { useDeposits } from '../../features/deposits/application/deposits';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';
import { useAccountTitle } from '../movements/useAccountTitle';
import { StatusList, StatusRow } from '../submissions/StatusList';
import { statusPill } from './deposit-looks';

function DepositRow({ item }: { item: Deposit }) {
  const titleOf = useAccountTitle();
  return (
    <StatusRow
      icon="arrow-down"
      tone="teal"
      title={titleOf(item.accountId)}
      amount={item.amount}
      day={item.submittedOn}
      status={statusPill(item.status)}
      reason={item.rejectReason}
    />
  );
}

export function DepositHistory() {
  const { t } = useTranslation();
  const deposits = useDeposits();
  if (!deposits.items) return <NotLoaded {...deposits} />;
  if (deposits.items.length > 0)
    return <StatusList caption={t('deposits.history')} items={deposits.items} Item={DepositRow} />;
  return (
    <EmptyState
      icon="time-outline"
      tone="neutral"
      title={t('deposits.emptyTitle')}
      body={t('deposits.emptyBody')}
    />
  );
}
