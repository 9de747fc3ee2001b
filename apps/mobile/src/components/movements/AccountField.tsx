import { isCashType } from '@bank/contract/accounts';
import { formatMoney, negate, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_LOOKS, accountTitle } from '../accounts/account-looks';
import { PickerField } from '../inputs/PickerField';
import type { Bound } from '../inputs/TextField';

export function AccountField<Values extends FieldValues>({
  accounts,
  ...field
}: Bound<Values> & { accounts: Account[] }) {
  const { t } = useTranslation();
  const balanceOf = ({ type, availableBalance }: Account) => {
    const balance = toCents(availableBalance);
    return isCashType(type) || balance > 0
      ? t('movements.available', { amount: formatMoney(balance) })
      : t('movements.owed', { amount: formatMoney(negate(balance)) });
  };
  const options = accounts.map((account) => ({
    value: account.id,
    title: accountTitle(account),
    detail: balanceOf(account),
    ...ACCOUNT_LOOKS[account.type],
  }));
  return <PickerField {...field} placeholder={t('movements.chooseAccount')} options={options} />;
}
