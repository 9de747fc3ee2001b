import { addDays, type Day } from '@bank/contract/days';
import type { Account } from '@bank/contract/wire/accounts';
import type { MonthWorth } from '@bank/contract/wire/net-worth';
import { useEffect, useMemo } from 'react';
import { api } from '../../../core/api/api';
import { useBankToday } from '../../../core/bank-day';
import { useCachedList, type CachedList } from '../../../core/query/cached-list';
import { useBankStore } from '../../../core/store/store';

const OUTDATED_AFTER_DAYS = 30;

const months: CachedList<MonthWorth> = {
  name: 'net-worth',
  changesWith: ['accounts', 'amounts'],
  fetch: async (signal) => (await api.call('GET /net-worth', { signal })).byMonth,
};

export function useWorthByMonth() {
  const list = useCachedList(months);
  const { items, refresh } = list;
  const today = useBankToday();
  const isBehind = !today.startsWith(items?.at(-1)?.month ?? '');
  // A month can begin with no change for the bank to report.
  useEffect(() => void (isBehind && refresh()), [isBehind, refresh]);
  return list;
}

/** The outside accounts with no balance or transaction from the last month, each with the day of its latest. */
export function useOutdatedSince(accounts: Account[]): Map<string, Day> {
  const today = useBankToday();
  const rows = useBankStore((store) =>
    accounts.some(({ isExternal }) => isExternal) ? store.rows : undefined,
  );
  return useMemo(() => {
    const latest = new Map(accounts.map(({ id, balanceAsOf }) => [id, balanceAsOf ?? today]));
    for (const { accountId, postedAt } of rows?.values() ?? [])
      if (postedAt <= today && postedAt > (latest.get(accountId) ?? today)) latest.set(accountId, postedAt);
    return new Map([...latest].filter(([, day]) => day < addDays(today, -OUTDATED_AFTER_DAYS)));
  }, [accounts, rows, today]);
}
