import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { ACCOUNT_LOOKS, maskedNumber } from './account-looks';

/** The way to their history. They show no balance, since none is in the totals. */
export function ClosedAccounts({ accounts }: { accounts: Account[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = accounts.flatMap(({ closedOn, ...account }) =>
    closedOn ? (
      <Row
        key={account.id}
        icon={ACCOUNT_LOOKS[account.type].icon}
        tone="neutral"
        title={account.nickname}
        detail={`${maskedNumber(account)} · ${t('accounts.closedOn', { day: formatDay(closedOn) })}`}
        onPress={() => navigation.navigate('Account', { accountId: account.id })}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 && <RowGroup caption={t('accounts.closedGroup')}>{rows}</RowGroup>;
}
