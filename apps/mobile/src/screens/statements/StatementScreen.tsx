import { statementFileName } from '@bank/contract/statements';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DocumentActions } from '../../components/statements/DocumentActions';
import { PdfPane } from '../../components/statements/PdfPane';
import { formatMonth } from '../../core/i18n/dates';
import { holdInUse } from '../../core/in-use';
import { useStatementFile } from '../../features/statements/application/statements';
import type { ScreenProps } from '../../navigation/routes';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { t } = useTranslation();
  const { statementId, periodMonth, last4 } = route.params;
  const { file, ...loading } = useStatementFile(statementId);
  useFocusEffect(holdInUse);
  const month = formatMonth(periodMonth);
  const document = file && { ...file, name: statementFileName(last4, periodMonth) };
  return (
    <Screen header={<Header title={month} />} scrolls={!document}>
      {document ? (
        <>
          <PdfPane document={document} title={t('statements.documentTitle', { month })} />
          <DocumentActions document={document} />
        </>
      ) : (
        <NotLoaded {...loading} />
      )}
    </Screen>
  );
}
