import type { Account } from '@bank/contract/wire/accounts';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayField } from '../../components/inputs/DayField';
import { Segmented } from '../../components/inputs/Segmented';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { AmountField, TextField } from '../../components/inputs/TextField';
import { Card } from '../../components/kit/Card';
import { FactRow } from '../../components/kit/FactRow';
import { Money } from '../../components/kit/Money';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { useAccount } from '../../features/accounts/application/accounts';
import { shownBalance } from '../../features/accounts/domain/overview';
import {
  deleteManualTransaction,
  useManualTransactionForm,
} from '../../features/transactions/application/useManualTransactionForm';
import type { ScreenProps } from '../../navigation/routes';

function Form({ account, row }: { account: Account; row: Transaction | undefined }) {
  const { t } = useTranslation();
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, alreadyCounted, newBalance } = useManualTransactionForm(account, row, () =>
    finish(t('transactions.saved')),
  );
  const { control, formState, setValue } = form;
  const direction = useWatch({ control, name: 'direction' });
  const preview = shownBalance(account.type, newBalance);
  // A deleted transaction's own screen, under this one, goes too.
  const remove = (id: string) => deleteManualTransaction(id).then(() => finish(t('transactions.deleted'), 2));
  return (
    <>
      <Segmented
        label={t('transactions.direction')}
        value={direction}
        onChange={(value) => setValue('direction', value, { shouldDirty: true })}
        choices={[
          { value: 'out', label: t('transactions.moneyOut'), icon: 'arrow-up' },
          { value: 'in', label: t('transactions.moneyIn'), icon: 'arrow-down' },
        ]}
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
        <FactRow label={t(preview.meaning === 'owed' ? 'transactions.newOwed' : 'transactions.newBalance')}>
          <Money variant="strong" amount={preview.amount} />
        </FactRow>
      </RowGroup>
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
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
