import { useTranslation } from 'react-i18next';
import { SendButton } from '../../components/drafts/SendButton';
import { UnsentCard } from '../../components/drafts/UnsentCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useDrafts, useWaitingDrafts } from '../../features/drafts/application/drafts';
import { draftsOf, groupBySubject } from '../../features/drafts/domain/draft';
import type { ScreenProps } from '../../navigation/routes';

export function UnsentScreen({ navigation }: ScreenProps<'Unsent'>) {
  const { t } = useTranslation();
  const groups = groupBySubject(draftsOf(useDrafts(({ drafts }) => drafts)));
  const waiting = useWaitingDrafts();
  return (
    <Screen header={<Header title={t('drafts.notSent')} />} centered={groups.length === 0}>
      {groups.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('drafts.emptyTitle')}
          body={t('drafts.emptyBody')}
        />
      ) : (
        <OfflineNotice />
      )}
      {groups.map(({ subject, drafts }) => (
        <UnsentCard
          key={subject?.id ?? 'receipts'}
          subject={subject}
          drafts={drafts}
          onOpen={() =>
            subject
              ? navigation.navigate('Transaction', { transactionId: subject.id })
              : navigation.navigate('Receipts')
          }
        />
      ))}
      {waiting.length > 0 && <SendButton />}
    </Screen>
  );
}
