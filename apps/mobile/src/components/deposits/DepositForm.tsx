import { formatMoney, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { depositSubmission } from '../../features/deposits/application/deposits';
import { useDepositForm } from '../../features/deposits/application/useDepositForm';
import { AmountField } from '../inputs/TextField';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { AccountField } from '../movements/AccountField';
import { StepTitle } from './StepTitle';

export function DepositForm({ accounts }: { accounts: Account[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase } = depositSubmission.useSubmissionState();
  const { control, next, limits } = useDepositForm(accounts[0]?.id ?? '', (request) =>
    navigation.navigate('SendDeposit', { request }),
  );
  return (
    <>
      <StepTitle number={1} title={t('deposits.details')} />
      <Card>
        <AccountField control={control} name="accountId" label={t('deposits.account')} accounts={accounts} />
        <AmountField
          control={control}
          name="amount"
          label={t('movements.amount')}
          hint={t('deposits.limits', {
            check: formatMoney(toCents(limits.deposit)),
            day: formatMoney(toCents(limits.dailyDeposit)),
          })}
        />
      </Card>
      <Button
        label={t('deposits.continue')}
        icon="camera-outline"
        needsConnection
        disabled={phase !== 'idle'}
        onPress={next}
      />
    </>
  );
}
