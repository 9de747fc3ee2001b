import { useCallback, useMemo, useState } from 'react';
import { useTransactions } from '../../transactions/application/useTransactions';
import { useBankToday } from '../../../core/bank-day';
import { changeChoices, filterOf, NO_CHIPS, type Choices } from '../domain/choices';

/** A list with its search and filters: of one account, or of all. */
export function useHistory(accountId: string | undefined, initial?: Partial<Choices>) {
  const today = useBankToday();
  const [choices, setChoices] = useState<Choices>({ ...NO_CHIPS, query: '', ...initial });
  const choose = useCallback(
    (change: Partial<Choices>) => setChoices((held) => changeChoices(held, change)),
    [],
  );
  const filter = useMemo(() => ({ accountId, ...filterOf(choices, today) }), [accountId, choices, today]);
  const list = useTransactions(filter);
  return { choices, choose, filter, list, refresh: list.refresh };
}

export type History = ReturnType<typeof useHistory>;
