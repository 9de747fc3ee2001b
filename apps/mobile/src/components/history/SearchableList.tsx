import type { ReactNode } from 'react';
import { useSummary } from '../../features/history/application/totals';
import type { History } from '../../features/history/application/useHistory';
import { hasChips } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { ActiveFilters } from './ActiveFilters';
import { FiguresBar } from './FiguresBar';
import { FilterOffers } from './FilterOffers';
import { FilterChips, SearchBox } from './Filters';
import { HistoryList } from './HistoryList';

interface Props {
  history: History;
  accountName?: string;
  /** Above the search field. */
  children?: ReactNode;
}

/** The list of one account, or of all, under its search and filter chips. A filter also shows its sums. */
export function SearchableList({ history, accountName, children }: Props) {
  const { choices, filter, list } = history;
  const totals = useSummary(filter);
  const tag = useTags().items?.find(({ id }) => id === choices.tagIds[0]);
  const showsSums = (choices.query !== '' || hasChips(choices)) && list.rows?.length !== 0;
  return (
    <HistoryList
      history={history}
      totals={totals}
      subject={tag?.name ?? accountName}
      top={children}
      besideTools={<SearchBox {...history} />}
    >
      <FilterChips {...history} />
      <FilterOffers {...history} />
      {hasChips(choices) && <ActiveFilters {...history} />}
      {showsSums && <FiguresBar totals={totals} />}
    </HistoryList>
  );
}
