import { isOpen } from '@bank/contract/accounts';
import { formatMoney, magnitude, toCents } from '@bank/contract/money';
import type { Statement } from '@bank/contract/wire/statements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountTitle } from '../../components/accounts/account-looks';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { Chip } from '../../components/kit/Chip';
import { ChipStrip } from '../../components/kit/ChipStrip';
import { Row } from '../../components/kit/Row';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { formatMonth } from '../../core/i18n/dates';
import { refreshEverything } from '../../core/query/query-client';
import { useAccounts } from '../../features/accounts/application/accounts';
import { useStatements } from '../../features/statements/application/statements';
import { byYear } from '../../features/statements/domain/by-year';
import type { ScreenProps } from '../../navigation/routes';

export function StatementsScreen({ route, navigation }: ScreenProps<'Statements'>) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const statements = useStatements();
  const [chosenId, choose] = useState(route.params?.accountId);
  const choices = accounts.items?.filter(({ isExternal }) => !isExternal) ?? [];
  const account = choices.find(({ id }) => id === chosenId) ?? choices.find(isOpen) ?? choices[0];
  const years = account ? byYear(statements.items ?? [], account.id) : [];
  const missing = [accounts, statements].find(({ items }) => !items);

  const closing = ({ closingBalance, isImported }: Statement) => {
    // Only the PDF knows its own figure.
    if (isImported) return undefined;
    const balance = toCents(closingBalance);
    return t(balance < 0 ? 'statements.closingOwed' : 'statements.closingBalance', {
      amount: formatMoney(magnitude(balance)),
    });
  };
  const header = (
    <>
      <Header title={t('statements.title')} actions={<RefreshButton onRefresh={refreshEverything} />} />
      <OfflineBanner updatedAt={statements.updatedAt} />
    </>
  );
  return (
    <Screen header={header} onRefresh={refreshEverything}>
      {account && (
        <ChipStrip role="radiogroup" label={t('statements.account')}>
          {choices.map((choice) => (
            <Chip
              key={choice.id}
              role="radio"
              label={
                isOpen(choice)
                  ? accountTitle(choice)
                  : t('accounts.closedTitle', { title: accountTitle(choice) })
              }
              selected={choice === account}
              onPress={() => choose(choice.id)}
            />
          ))}
        </ChipStrip>
      )}
      {missing && <NotLoaded {...missing} />}
      {!missing && years.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('statements.emptyTitle')}
          body={t('statements.emptyBody')}
        />
      )}
      {account &&
        years.map(([year, months]) => (
          <RowGroup key={year} caption={year}>
            {months.map((statement) => (
              <Row
                key={statement.id}
                icon="document-text-outline"
                title={formatMonth(statement.periodMonth)}
                detail={closing(statement)}
                onPress={() =>
                  navigation.navigate('Statement', {
                    statementId: statement.id,
                    periodMonth: statement.periodMonth,
                    last4: account.last4,
                  })
                }
              />
            ))}
          </RowGroup>
        ))}
    </Screen>
  );
}
