import { isCashType, isOpen } from '@bank/contract/accounts';
import { formatMoney, toCents } from '@bank/contract/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountTitle } from '../../components/accounts/account-looks';
import { Notice } from '../../components/feedback/Notice';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { AmountField } from '../../components/inputs/TextField';
import { Card } from '../../components/kit/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { useAccounts } from '../../features/accounts/application/accounts';
import { deleteAlert, useAlerts } from '../../features/alerts/application/alerts';
import { useAlertForm } from '../../features/alerts/application/useAlertForm';
import { readThreshold } from '../../features/alerts/domain/threshold';
import type { ScreenProps } from '../../navigation/routes';

export function AlertScreen({ route }: ScreenProps<'Alert'>) {
  const { t } = useTranslation();
  const accounts = useAccounts().items?.filter(isOpen) ?? [];
  // Kept from the opening, so that the form stays an edit if the alert goes meanwhile.
  const [alert] = useState(useAlerts().items?.find(({ id }) => id === route.params.alertId));
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, account, alreadyPast } = useAlertForm(accounts, alert, (outcome) =>
    finish(t(`alerts.${outcome}`)),
  );
  const { control, formState } = form;
  const kind = !account || isCashType(account.type) ? 'below' : 'owing';
  const balance = account && readThreshold(account, toCents(account.availableBalance));
  return (
    <Screen header={<Header title={t(alert ? 'alerts.edit' : 'alerts.add')} />}>
      <Card>
        <ChoiceField
          control={control}
          name="accountId"
          label={t('alerts.account')}
          choices={accounts.map((choice) => ({ value: choice.id, label: accountTitle(choice) }))}
        />
        <AmountField
          control={control}
          name="threshold"
          label={t(`alerts.threshold.${kind}`)}
          hint={balance && t(`alerts.now.${balance.kind}`, { amount: formatMoney(balance.amount) })}
        />
      </Card>
      {alreadyPast && <Notice title={t(`alerts.past.${kind}`)} detail={t(`alerts.pastDetail.${kind}`)} />}
      <SubmitButton control={control} label={t('common.save')} onPress={submit} />
      {alert && (
        <DeleteButton
          label={t('alerts.deleteAlert')}
          question={t('alerts.deleteTitle')}
          consequence={t('alerts.deleteBody')}
          onDelete={() => deleteAlert(alert.id).then(() => finish(t('alerts.deleted')))}
        />
      )}
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </Screen>
  );
}
