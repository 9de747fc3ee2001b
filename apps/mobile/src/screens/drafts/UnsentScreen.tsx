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
      {groups.map((group) => (
        <UnsentCard
          key={group.subject.id}
          {...group}
          onOpen={() => navigation.navigate('Transaction', { transactionId: group.subject.id })}
        />
      ))}
      {waiting.length > 0 && <SendButton />}
    </Screen>
  );
}
