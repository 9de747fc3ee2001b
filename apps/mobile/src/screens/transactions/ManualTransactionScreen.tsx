import { isCashType } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { balanceInWords } from '../../components/accounts/balance-words';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { toast } from '../../components/feedback/toast';
import { DayField } from '../../components/inputs/DayField';
import { Segmented } from '../../components/inputs/Segmented';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { AmountField, TextField } from '../../components/inputs/TextField';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { FactRow } from '../../components/kit/FactRow';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { formatDay } from '../../core/i18n/dates';
import { i18n } from '../../core/i18n/i18n';
import { useAccount } from '../../features/accounts/application/accounts';
import {
  deleteManualTransaction,
  useManualTransactionForm,
} from '../../features/transactions/application/useManualTransactionForm';
import type { ScreenProps } from '../../navigation/routes';

const directionsOf = ({ type }: Account) =>
  [
    {
      value: 'out',
      label: i18n.t(isCashType(type) ? 'transactions.moneyOut' : 'accounts.charge'),
      icon: 'arrow-up',
    },
    {
      value: 'in',
      label: i18n.t(isCashType(type) ? 'transactions.moneyIn' : 'accounts.payment'),
      icon: 'arrow-down',
    },
  ] as const;

function Form({ account, row }: { account: Account; row: Transaction | undefined }) {
  const { t } = useTranslation();
  const { finish, screensToLeave } = useFormExit();
  const { form, submitThen, startAnother, alreadyCounted, countsFrom, newBalance } = useManualTransactionForm(
    account,
    row,
  );
  const { control, formState, setValue } = form;
  const direction = useWatch({ control, name: 'direction' });
  const saveAndAddAnother = submitThen(() => {
    toast({ title: t('transactions.saved') });
    startAnother();
  });
  // A deleted transaction's own screen, under this one, goes too.
  const remove = (id: string) => deleteManualTransaction(id).then(() => finish(t('transactions.deleted'), 2));
  return (
    <>
      <Segmented
        label={t('transactions.direction')}
        value={direction}
        onChange={(value) => setValue('direction', value, { shouldDirty: true })}
        choices={[...directionsOf(account)]}
      />
      <Card>
        <AmountField control={control} name="amount" label={t('transactions.amount')} />
        <TextField control={control} name="description" label={t('transactions.description')} />
        <DayField control={control} name="postedAt" label={t('transactions.date')} />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('transactions.alreadyCounted')}
          detail={t('transactions.alreadyCountedHint')}
          value={alreadyCounted}
          onChange={(value) => setValue('alreadyCounted', value, { shouldDirty: true })}
        />
        <FactRow label={t('transactions.newBalance')}>{balanceInWords(account.type, newBalance)}</FactRow>
      </RowGroup>
      {countsFrom !== undefined && (
        <Notice title={t('accounts.countsFrom', { day: formatDay(countsFrom) })} />
      )}
      <SubmitButton
        control={control}
        label={t('common.save')}
        onPress={submitThen(() => finish(t('transactions.saved')))}
      />
      {!row && (
        <Button
          variant="secondary"
          label={t('accounts.saveAndAdd')}
          needsConnection
          disabled={formState.isSubmitting}
          onPress={saveAndAddAnother}
        />
      )}
      {row && (
        <DeleteButton
          label={t('transactions.delete')}
          question={t('transactions.deleteTitle')}
          consequence={t('transactions.deleteBody')}
          onDelete={() => remove(row.id)}
        />
      )}
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </>
  );
}

export function ManualTransactionScreen({ route }: ScreenProps<'ManualTransaction'>) {
  const { t } = useTranslation();
  const { accountId, row } = route.params;
  const account = useAccount(accountId);
  return (
    <Screen header={<Header title={t(row ? 'transactions.edit' : 'transactions.add')} />}>
      {account ? (
        <Form account={account} row={row} />
      ) : (
        <EmptyState icon="receipt-outline" tone="neutral" title={t('accounts.gone')} />
      )}
    </Screen>
  );
}
