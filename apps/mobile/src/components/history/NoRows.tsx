import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import type { History } from '../../features/history/application/useHistory';
import { hasChips } from '../../features/history/domain/choices';
import { filtersNamedIn } from '../../features/history/domain/named-filters';
import { EmptyState } from '../feedback/EmptyState';

/** Says why a list is empty, and what to try. */
export function NoRows({ choices, list }: History) {
  const { t } = useTranslation();
  const today = useBankToday();
  if (!choices.query && !hasChips(choices)) {
    return <EmptyState icon="receipt-outline" title={t('transactions.emptyTitle')} />;
  }
  if (filtersNamedIn(choices.query, today).length > 0) {
    return <EmptyState icon="search-outline" title={t('search.namedTitle')} body={t('search.namedBody')} />;
  }
  if (list.fromSaved && !list.whole) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('search.savedTitle')}
        body={t('search.savedBody')}
      />
    );
  }
  const body = t(hasChips(choices) ? 'history.filters.noMatchBody' : 'transactions.noMatchBody');
  return <EmptyState icon="search-outline" title={t('transactions.noMatchTitle')} body={body} />;
}
