import { addDays } from '@bank/contract/days';
import { DAYS_TO_POST } from '@bank/contract/receipts';
import type { Receipt } from '@bank/contract/wire/receipts';
import { useMemo, useState } from 'react';
import { useTransactions } from '../../transactions/application/useTransactions';

/** The transactions to file a receipt on: those around its date, or all of them once the user asks or searches. */
export function useChargeChoices(date: Receipt['date']) {
  const [query, setQuery] = useState('');
  const [wantsAll, setWantsAll] = useState(false);
  const q = query.trim();
  const around = wantsAll || q ? null : date;
  const filter = useMemo(
    () => (around ? { from: addDays(around, -1), to: addDays(around, DAYS_TO_POST) } : { q: q || undefined }),
    [around, q],
  );
  return { query, setQuery, around, showAll: () => setWantsAll(true), filter, list: useTransactions(filter) };
}
