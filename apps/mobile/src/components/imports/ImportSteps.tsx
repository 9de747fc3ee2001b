import type { Account } from '@bank/contract/wire/accounts';
import type { ImportPreview, PastImport } from '@bank/contract/wire/imports';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../core/api/api-error';
import { errorMessage, lastingMessage } from '../../core/i18n/messages';
import type { ChosenFile } from '../../features/imports/application/chosen-file';
import { useImport, type ImportUnderWay } from '../../features/imports/application/imports';
import { useNewAccountImport } from '../../features/imports/application/useNewAccountImport';
import { AccountFields, BalanceFields } from '../accounts/AccountFields';
import { ErrorNotice, Notice, OfflineNotice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import { SubmitButton } from '../inputs/SubmitButton';
import { Button } from '../kit/Button';
import { SectionCaption } from '../kit/RowGroup';
import { DiscardGuard } from '../overlays/DiscardGuard';
import { ImportQuestion } from './ImportQuestion';
import { FirstRows, ImportSummary } from './ImportSummary';

interface Props {
  preview: ImportPreview;
  underWay: ImportUnderWay;
  onDone: (done: PastImport) => void;
}

/** What stands between the file and its summary, if anything: a wait, a refusal or a question. */
function Obstacle({ underWay: { question, error, isReading, readAgain, answer } }: Pick<Props, 'underWay'>) {
  const { t } = useTranslation();
  if (isReading) return <Skeleton rows={2} />;
  if (error) {
    return (
      <Notice tone="error" title={t('imports.notRead')} detail={errorMessage(error)}>
        {error instanceof ApiError && error.outcomeUnknown && (
          <Button compact variant="secondary" label={t('common.retry')} onPress={readAgain} />
        )}
      </Notice>
    );
  }
  return question ? <ImportQuestion question={question} onAnswer={answer} /> : null;
}

function IntoAccount({ account, preview, underWay, onDone }: Props & { account: Account }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: underWay.importInto });
  if (!underWay.isSettled) return <Obstacle underWay={underWay} />;
  return (
    <>
      <ImportSummary preview={preview} account={account} />
      <ErrorNotice message={lastingMessage(error)} />
      <OfflineNotice />
      <Button
        label={t(preview.warning ? 'imports.confirmAnyway' : 'imports.confirm')}
        busy={isPending}
        needsConnection
        onPress={() => mutate(account.id, { onSuccess: onDone })}
      />
    </>
  );
}

/** Choosing another type can raise a question, which then waits below the fields. */
function IntoNewAccount({ preview, underWay, onDone }: Props) {
  const { t } = useTranslation();
  const { form, submit } = useNewAccountImport(preview, underWay, onDone);
  const type = useWatch({ control: form.control, name: 'type' });
  const { isDirty, isSubmitting } = form.formState;
  return (
    <>
      <ImportSummary preview={preview} account={{ type }} />
      <SectionCaption>{t('imports.newAccount')}</SectionCaption>
      <AccountFields form={form} />
      {!preview.balance && <BalanceFields form={form} />}
      {underWay.isSettled ? (
        <SubmitButton control={form.control} label={t('imports.confirmNew')} onPress={submit} />
      ) : (
        <Obstacle underWay={underWay} />
      )}
      <DiscardGuard dirty={isDirty && !isSubmitting} screensToLeave={0} />
    </>
  );
}

/** From a chosen file to its import. Without `account`, it makes one. */
export function ImportSteps({
  file,
  account,
  onDone,
}: { file: ChosenFile; account?: Account } & Pick<Props, 'onDone'>) {
  const { t } = useTranslation();
  const underWay = useImport(file, account?.id);
  const { settledPreview: preview, isSettled, forgetAnswers } = underWay;
  return (
    <>
      {!preview && <Obstacle underWay={underWay} />}
      {preview && account && <IntoAccount {...{ account, preview, underWay, onDone }} />}
      {preview && !account && <IntoNewAccount {...{ preview, underWay, onDone }} />}
      {forgetAnswers && <Button variant="link" label={t('imports.answerAgain')} onPress={forgetAnswers} />}
      {preview && isSettled && <FirstRows rows={preview.rows} />}
    </>
  );
}
