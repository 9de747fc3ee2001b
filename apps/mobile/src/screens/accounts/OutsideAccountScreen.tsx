import { ACCOUNT_TYPES, isCashType } from '@bank/contract/accounts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { AmountField, TextField } from '../../components/inputs/TextField';
import { Card } from '../../components/kit/Card';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { deleteOutsideAccount, useAccount } from '../../features/accounts/application/accounts';
import { useOutsideAccountForm } from '../../features/accounts/application/useOutsideAccountForm';
import type { ScreenProps } from '../../navigation/routes';

export function OutsideAccountScreen({ route }: ScreenProps<'OutsideAccount'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const { finish, screensToLeave } = useFormExit();
  const { form, submit } = useOutsideAccountForm(account, () => finish(t('accounts.saved')));
  const { control, formState } = form;
  const [type, opposite] = useWatch({ control, name: ['type', 'opposite'] });
  const holdsCash = isCashType(type);
  // A deleted account's own screen, under this one, goes too.
  const remove = (id: string) => deleteOutsideAccount(id).then(() => finish(t('accounts.deleted'), 2));
  return (
    <Screen header={<Header title={t(accountId ? 'accounts.editOutside' : 'accounts.addOutside')} />}>
      <Card>
        <TextField
          control={control}
          name="institutionName"
          label={t('accounts.institutionName')}
          autoCapitalize="words"
        />
        <TextField control={control} name="nickname" label={t('accounts.nickname')} autoCapitalize="words" />
        <ChoiceField
          control={control}
          name="type"
          label={t('accounts.type')}
          choices={ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }))}
        />
        <TextField
          control={control}
          name="last4"
          label={t('accounts.last4')}
          inputMode="numeric"
          autoComplete="off"
        />
        <AmountField
          control={control}
          name="balance"
          label={t(holdsCash ? 'accounts.balance' : 'accounts.balanceOwed')}
          hint={t('accounts.balanceHint')}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t(holdsCash ? 'accounts.overdrawnSwitch' : 'accounts.inCreditSwitch')}
          value={opposite}
          onChange={(value) => form.setValue('opposite', value, { shouldDirty: true })}
        />
      </RowGroup>
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
      {account && (
        <DeleteButton
          label={t('accounts.deleteAccount')}
          question={t('accounts.deleteTitle', { name: account.nickname })}
          consequence={t('accounts.deleteBody')}
          onDelete={() => remove(account.id)}
        />
      )}
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </Screen>
  );
}
