import { isBankCashAccount } from '@bank/contract/money-rules';
import { useTranslation } from 'react-i18next';
import { DepositForm } from '../../components/deposits/DepositForm';
import { DepositHistory } from '../../components/deposits/DepositHistory';
import { NeedsCashAccount } from '../../components/movements/NeedsCashAccount';
import { FormTab } from '../../components/submissions/FormTab';
import { UnsettledNotice } from '../../components/submissions/UnsettledNotice';
import { depositSubmission } from '../../features/deposits/application/deposits';

export function DepositScreen() {
  const { t } = useTranslation();
  const madeCount = depositSubmission.useMadeCount();
  return (
    <FormTab title={t('deposits.title')}>
      <UnsettledNotice submission={depositSubmission} />
      <NeedsCashAccount>
        {(accounts) => <DepositForm key={madeCount} accounts={accounts.filter(isBankCashAccount)} />}
      </NeedsCashAccount>
      <DepositHistory />
    </FormTab>
  );
}
