import { toCents } from '@bank/contract/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountFields, BalanceFields } from '../../components/accounts/AccountFields';
import { TypeChangeNotice } from '../../components/alerts/TypeChangeNotice';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { deleteOutsideAccount, useAccount } from '../../features/accounts/application/accounts';
import { useOutsideAccountForm } from '../../features/accounts/application/useOutsideAccountForm';
import type { ScreenProps } from '../../navigation/routes';

export function OutsideAccountScreen({ route, navigation }: ScreenProps<'OutsideAccount'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, keepsBalance } = useOutsideAccountForm(account, () => finish(t('accounts.saved')));
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });
  // A deleted account's own screen, under this one, goes too.
  const remove = (id: string) => deleteOutsideAccount(id).then(() => finish(t('accounts.deleted'), 2));
  return (
    <Screen header={<Header title={t(accountId ? 'accounts.editOutside' : 'accounts.addOutside')} />}>
      {accountId === undefined && (
        <RowGroup>
          <Row
            icon="download-outline"
            title={t('imports.title')}
            detail={t('imports.offer')}
            onPress={() => navigation.replace('Import', {})}
          />
        </RowGroup>
      )}
      <AccountFields form={form} />
      <BalanceFields
        form={form}
        held={account && { amount: toCents(account.currentBalance), isKept: keepsBalance }}
      />
      {account && <TypeChangeNotice account={account} type={type} />}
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
