import { PAYEE_KINDS } from '@bank/contract/payees';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SettingsButton } from '../../components/feedback/SettingsButton';
import { Segmented } from '../../components/inputs/Segmented';
import { SubmitButton } from '../../components/inputs/SubmitButton';
import { TextField } from '../../components/inputs/TextField';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PAYEE_LOOKS } from '../../components/movements/movement-looks';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { DiscardGuard, useFormExit } from '../../components/overlays/DiscardGuard';
import { LinkedAccountField } from '../../components/own-transfers/LinkedAccountField';
import { deletePayee } from '../../features/payees/application/payees';
import { usePayeeForm } from '../../features/payees/application/usePayeeForm';
import type { ScreenProps } from '../../navigation/routes';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function PayeeScreen({ route }: ScreenProps<'Payee'>) {
  const { t: tCommon } = useTranslation(undefined, { keyPrefix: 'common' });
  const { t } = useTranslation(undefined, { keyPrefix: 'movements.payees' });
  const { payee } = route.params;
  const { finish, screensToLeave } = useFormExit();
  const { form, submit, contactsProblem, fillFromContacts } = usePayeeForm(payee, (outcome) =>
    finish(t(outcome)),
  );
  const { control, formState } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Screen header={<Header title={t(payee ? 'edit' : 'add')} />}>
      <Segmented
        label={t('kind')}
        choices={PAYEE_KINDS.map((value) => ({
          value,
          label: t(`kinds.${value}`),
          icon: PAYEE_LOOKS[value].icon,
        }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      {kind === 'person' && fillFromContacts && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('fromContacts')}
          onPress={fillFromContacts}
        />
      )}
      {kind === 'person' && contactsProblem && (
        <Notice
          tone="warning"
          title={t(contactsProblem === 'denied' ? 'contactsDenied' : 'contactsFailed')}
          detail={t('typeInstead')}
        >
          {contactsProblem === 'denied' && <SettingsButton />}
        </Notice>
      )}
      <Card>
        <TextField control={control} name="name" label={t('name')} {...VERBATIM} autoCapitalize="words" />
        {kind === 'company' ? (
          <TextField
            control={control}
            name="accountRef"
            label={t('accountRef')}
            hint={t('accountRefHint')}
            {...VERBATIM}
          />
        ) : (
          <>
            <TextField control={control} name="phone" label={t('phone')} inputMode="tel" {...VERBATIM} />
            <TextField
              control={control}
              name="email"
              label={t('email')}
              hint={t('contactHint')}
              inputMode="email"
              {...VERBATIM}
            />
          </>
        )}
        <LinkedAccountField control={control} name="linkedAccountId" />
      </Card>
      {payee && <Notice title={t('scheduledUnchanged')} detail={t('editBody')} />}
      <SubmitButton control={control} label={tCommon('save')} onPress={submit} />
      {payee && (
        <DeleteButton
          label={t('delete')}
          question={t('deleteTitle', { name: payee.name })}
          consequence={t('scheduledUnchangedBody')}
          onDelete={() => deletePayee(payee.id).then(() => finish(t('deleted')))}
        />
      )}
      <DiscardGuard dirty={formState.isDirty} screensToLeave={screensToLeave} />
    </Screen>
  );
}
