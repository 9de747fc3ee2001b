import type { PastImport } from '@bank/contract/wire/imports';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { accountTitle } from '../../components/accounts/account-looks';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice';
import { toast } from '../../components/feedback/toast';
import { ImportSteps } from '../../components/imports/ImportSteps';
import { fileNameInWords } from '../../components/imports/ImportSummary';
import { PastImports } from '../../components/imports/PastImports';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useAccount } from '../../features/accounts/application/accounts';
import { chooseFile, useChooseSample, useChosenFile } from '../../features/imports/application/chosen-file';
import type { ScreenProps } from '../../navigation/routes';

function Start({ accountId, title, problem }: { accountId?: string; title: string; problem?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseSample = useChooseSample();
  return (
    <>
      <EmptyState icon="download-outline" title={title} body={t('imports.howBody')} />
      <ErrorNotice message={problem} />
      <OfflineNotice />
      <Button label={t('imports.choose')} needsConnection onPress={() => void chooseFile()} />
      {chooseSample && (
        <Button variant="secondary" label={t('imports.trySample')} needsConnection onPress={chooseSample} />
      )}
      {accountId !== undefined && (
        <>
          <Button
            variant="link"
            label={t('imports.typeBalance')}
            onPress={() => navigation.dispatch(StackActions.replace('OutsideAccount', { accountId }))}
          />
          <PastImports accountId={accountId} />
        </>
      )}
    </>
  );
}

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const { file, problem } = useChosenFile();
  const name = account && accountTitle(account);
  const finish = (done: PastImport) => {
    toast({ title: t('imports.done'), detail: t('imports.added', { count: done.added }) });
    if (navigation.isFocused()) navigation.popTo('Account', { accountId: done.accountId });
  };

  function content() {
    if (accountId && !account)
      return <EmptyState icon="wallet-outline" tone="neutral" title={t('accounts.gone')} />;
    if (!file) return <Start accountId={accountId} title={name ?? t('imports.howTitle')} problem={problem} />;
    return (
      <>
        <RowGroup>
          <Row
            title={fileNameInWords(file.name)}
            detail={name && t('imports.into', { name })}
            trailing={
              <Button
                compact
                variant="secondary"
                label={t('imports.chooseAnother')}
                onPress={() => void chooseFile()}
              />
            }
          />
        </RowGroup>
        <ImportSteps key={`${file.id} ${accountId}`} file={file} account={account} onDone={finish} />
      </>
    );
  }
  return <Screen header={<Header title={t('imports.title')} />}>{content()}</Screen>;
}
