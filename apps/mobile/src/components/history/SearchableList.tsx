import type { ReactNode } from 'react';
import { useSummary } from '../../features/history/application/totals';
import type { History } from '../../features/history/application/useHistory';
import { useTags } from '../../features/tags/application/tags';
import { FiguresBar } from './FiguresBar';
import { Filters } from './Filters';
import { HistoryList } from './HistoryList';

interface Props {
  history: History;
  accountName?: string;
  /** Above the search field. */
  children?: ReactNode;
}

/** The list of one account, or of all, under its search, filter chips and figures. */
export function SearchableList({ history, accountName, children }: Props) {
  const totals = useSummary(history.filter);
  const tag = useTags().items?.find(({ id }) => id === history.choices.tagIds[0]);
  return (
    <HistoryList history={history} totals={totals} subject={tag?.name ?? accountName}>
      {children}
      <Filters {...history} />
      {history.list.rows?.length !== 0 && <FiguresBar totals={totals} />}
    </HistoryList>
  );
}
