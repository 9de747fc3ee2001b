import { cents, toCents, type Cents } from '@bank/contract/money';
import type { MonthTotal } from '@bank/contract/wire/totals';
import { useMemo } from 'react';
import { useBankToday } from '../../../core/bank-day';
import { rangeOf, wholeMonth, type DayRange, type Period } from '../domain/period';
import { chartMonths, rangeBefore } from '../domain/period-steps';
import { useSummary } from './totals';

function useSpendingIn({ from, to }: Partial<DayRange>, tagId: string | undefined) {
  const filter = useMemo(
    () => ({ from, to, tagId: tagId ? [tagId] : undefined, spending: true }),
    [from, to, tagId],
  );
  return useSummary(filter, { breakdown: true });
}

/** What was spent in a period, in the one before it and month by month: on one tag, or in all. */
export function useSpending(period: Period, tagId?: string) {
  const today = useBankToday();
  const range = rangeOf(period, today);
  const before = rangeBefore(period, today);
  const totals = useSpendingIn(range, tagId);
  const earlier = useSpendingIn(before ?? range, tagId);
  // A trip's tag may have ended long ago.
  const latest = period === 'all' ? totals.summary?.byMonth.at(-1)?.month : undefined;
  const charted = chartMonths(latest ? wholeMonth(latest) : period, today);
  const byMonth = useSpendingIn(charted, tagId).summary?.byMonth;

  // Among all spending a tagged credit may be income, so only a tag's own figure is net of refunds.
  const spentIn = ({ moneyOut, moneyIn }: Pick<MonthTotal, 'moneyIn' | 'moneyOut'>): Cents =>
    cents(toCents(moneyOut) - (tagId ? toCents(moneyIn) : 0));
  return {
    totals,
    spent: totals.summary && spentIn(totals.summary),
    // Set against a part of the earlier rows, any change would be false.
    earlier:
      before && earlier.summary && !earlier.fromSaved
        ? { ...before, spent: spentIn(earlier.summary), byTag: earlier.summary.byTag }
        : undefined,
    months: charted.names.map((month) => {
      const total = byMonth?.find((one) => one.month === month);
      return { month, amount: byMonth && (total ? spentIn(total) : cents(0)) };
    }),
  };
}

export type Spending = ReturnType<typeof useSpending>;
