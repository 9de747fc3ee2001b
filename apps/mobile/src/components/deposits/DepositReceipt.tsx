import type { Deposit } from '@bank/contract/wire/deposits';
import { useTranslation } from 'react-i18next';

import { Headline } from '../submissions/Headline';
import { DepositFacts } from './DepositFacts';

export function DepositReceipt({ deposit }: { deposit: Deposit }) {
  const { t } = useTranslation();
  const { amount, status, rejectReason } = deposit;
  return (
    <>
      {rejectReason === null ? (
        <Headline
          icon="checkmark"
          tone="success"
          title={t(status === 'accepted' ? 'deposits.accepted' : 'deposits.submitted')}
          amount={amount}
          body={status === 'accepted' ? undefined : t('deposits.keepCheck')}
        />
      ) : (
        <Headline
          icon="alert"
          tone="error"
          title={t('deposits.rejected')}
          amount={amount}
          body={rejectReason}
        />
      )}
      <DepositFacts deposit={deposit} />
    </>
  );
}
