import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../features/accounts/application/accounts';
import { ACCOUNT_LOOKS, accountTitle } from '../accounts/account-looks';
import { PickerField } from '../inputs/PickerField';
import type { Bound } from '../inputs/TextField';

/** Which outside account a payee is. An empty value is none. */
export function LinkedAccountField<Values extends FieldValues>(field: Omit<Bound<Values>, 'label'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const outside = useAccounts().items?.filter(({ isExternal }) => isExternal);
  if (!outside?.length) return null;
  const options = outside.map((account) => ({
    ...ACCOUNT_LOOKS[account.type],
    value: account.id,
    title: accountTitle(account),
    detail: t('linkedDetail'),
  }));
  const none = { value: '', title: t('notLinked'), detail: t('notLinkedDetail') };
  return (
    <PickerField
      {...field}
      label={t('link')}
      placeholder={t('linkTitle')}
      options={[{ ...none, icon: 'remove', tone: 'neutral' }, ...options]}
    />
  );
}
