import type { Deposit } from '@bank/contract/wire/deposits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeposits } from '../../features/deposits/application/deposits';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';
import { useAccountTitle } from '../movements/useAccountTitle';
import { StatusList, StatusRow } from '../submissions/StatusList';
import { statusPill } from './deposit-looks';

function DepositRow({ item }: { item: Deposit }) {
  const navigation = useNavigation();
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
      onPress={() => navigation.navigate('DepositReceipt', { deposit: item })}
    />
  );
}

export function DepositHistory() {
  const { t } = useTranslation();
  const deposits = useDeposits();
  if (!deposits.items) return <NotLoaded {...deposits} />;
  if (deposits.items.length > 0)
    return (
      <StatusList
        caption={t('deposits.history')}
        items={deposits.items}
        row={(item) => <DepositRow item={item} />}
      />
    );
  return (
    <EmptyState
      icon="time-outline"
      tone="neutral"
      title={t('deposits.emptyTitle')}
      body={t('deposits.emptyBody')}
    />
  );
}
