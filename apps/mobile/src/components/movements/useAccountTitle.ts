import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../features/accounts/application/accounts';
import type { MovementDraft } from '../../features/movements/domain/draft';
import { accountTitle } from '../accounts/account-looks';

/** Names an account by its id. */
export function useAccountTitle(): (id: string | null) => string {
  const { t } = useTranslation();
  const { items } = useAccounts();
  return (id) => {
    const account = items?.find((other) => other.id === id);
    return account ? accountTitle(account) : t('movements.unknownAccount');
  };
}

export function useRecipientName({ payee, toAccountId }: MovementDraft): string {
  const titleOf = useAccountTitle();
  return payee?.name ?? titleOf(toAccountId);
}
