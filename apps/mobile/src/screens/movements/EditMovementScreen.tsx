import { lastSchedulableDay } from '@bank/contract/movements';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DayField } from '../../components/inputs/DayField';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { AmountField, TextField } from '../../components/inputs/TextField';
import { Card } from '../../components/kit/Card';
import { FactRow } from '../../components/kit/FactRow';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAccountTitle, useRecipientName } from '../../components/movements/useAccountTitle';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { EDIT_SCOPES, useEditForm } from '../../features/movements/application/useEditForm';
import type { ScreenProps } from '../../navigation/routes';

export function EditMovementScreen({ route }: ScreenProps<'EditMovement'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'movements' });
  const { movement } = route.params;
  const { kind, repeat } = movement;
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, today } = useEditForm(movement, (status) =>
    finish(status === 'scheduled' ? t('edit.saved') : t(`headlines.${status}`, { kind: t(`kinds.${kind}`) })),
  );
  const { control, formState } = form;
  const sendsNow = useWatch({ control, name: 'scheduledFor' }) === today;
  return (
    <Screen header={<Header title={t(`edit.${kind}`)} />}>
      <RowGroup>
        <FactRow label={t('from')}>{useAccountTitle()(movement.fromAccountId)}</FactRow>
        <FactRow label={t('to')}>{useRecipientName(movement)}</FactRow>
      </RowGroup>
      <Card>
        <AmountField control={control} name="amount" label={t('amount')} />
        <DayField
          control={control}
          name="scheduledFor"
          label={t('date')}
          earliest={today}
          latest={lastSchedulableDay(today)}
        />
        <TextField control={control} name="memo" label={t('memo')} placeholder={t('optional')} />
        {repeat?.nextOn && (
          <ChoiceField
            control={control}
            name="scope"
            label={t('edit.scope')}
            choices={EDIT_SCOPES.map((value) => ({ value, label: t(`edit.scopes.${value}`) }))}
          />
        )}
      </Card>
      {sendsNow && <Notice icon="flash-outline" title={t('sentNow')} />}
      <SubmitButton control={control} label={t(sendsNow ? 'edit.sendNow' : 'edit.save')} onPress={submit} />
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </Screen>
  );
}
