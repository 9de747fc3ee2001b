import { merchantOf } from '@bank/contract/merchants';
import { toCents } from '@bank/contract/money';
import { isDebit } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { useAccount } from '../../features/accounts/application/accounts';
import { Money } from '../kit/Money';
import { Row } from '../kit/Row';

/** One side of a transfer, which opens its transaction. */
export function SideRow({ row }: { row: Transaction }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const navigation = useNavigation();
  const account = useAccount(row.accountId)?.nickname ?? '';
  return (
    <Row
      title={t(isDebit(row) ? 'from' : 'to', { account })}
      detail={`${formatDay(row.postedAt)} · ${merchantOf(row)}`}
      trailing={<Money signed amount={toCents(row.amount)} />}
      onPress={() => navigation.dispatch(StackActions.push('Transaction', { transactionId: row.id }))}
    />
  );
}
