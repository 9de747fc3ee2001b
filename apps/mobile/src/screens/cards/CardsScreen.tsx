import type { DebitCard } from '@bank/contract/wire/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPanel } from '../../components/cards/CardPanel';
import { CardStatusRow } from '../../components/cards/CardStatusRow';
import { ReorderSheet } from '../../components/cards/ReorderSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineNotice } from '../../components/feedback/Notice';
import { NotLoaded } from '../../components/feedback/NotLoaded';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RefreshButton } from '../../components/feedback/refreshing';
import { RowGroup } from '../../components/kit/RowGroup';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { refreshEverything } from '../../core/query/query-client';
import { useCards } from '../../features/cards/application/cards';

/** A stolen card keeps its place until its replacement is on the way. */
const isHistory = ({ status, orderStatus }: DebitCard) => status === 'closed' && orderStatus !== 'requested';

export function CardsScreen() {
  const { t } = useTranslation();
  const cards = useCards();
  const current = cards.items?.filter((card) => !isHistory(card)) ?? [];
  const history = cards.items?.filter(isHistory) ?? [];
  const [reorderingId, reorder] = useState<string>();
  const reordering = cards.items?.find(({ id }) => id === reorderingId);
  const actions = <RefreshButton onRefresh={refreshEverything} />;
  return (
    <Screen
      header={
        <>
          <Header title={t('common.tabs.Cards')} onBack={null} actions={actions} />
          <OfflineBanner updatedAt={cards.updatedAt} />
        </>
      }
      onRefresh={refreshEverything}
    >
      {!cards.items && <NotLoaded {...cards} />}
      {cards.items?.length === 0 && (
        <EmptyState icon="card-outline" title={t('cards.emptyTitle')} body={t('cards.emptyBody')} />
      )}
      {current.map((card) => (
        <CardPanel key={card.id} card={card} onReorder={() => reorder(card.id)} />
      ))}
      {current.length > 0 && <OfflineNotice />}
      {history.length > 0 && (
        <RowGroup caption={t('cards.closedCards')}>
          {history.map((card) => (
            <CardStatusRow key={card.id} card={card} />
          ))}
        </RowGroup>
      )}
      {reordering && <ReorderSheet card={reordering} onClose={() => reorder(undefined)} />}
    </Screen>
  );
}
