import { addDays, type Day } from '@bank/contract/days';
import { firstOfMonth, monthAfter, monthBefore } from '@bank/contract/statements';

export const NAMED_PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type Period = (typeof NAMED_PERIODS)[number] | DayRange;

/** The month of a day, or of `YYYY-MM`. */
export const wholeMonth = (month: string): DayRange => ({
  from: firstOfMonth(month),
  to: addDays(monthAfter(month), -1),
});

const wholeYear = (year: number): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export function rangeOf(period: Period, today: Day): Partial<DayRange> {
  if (typeof period !== 'string') return period;
  const year = Number(today.slice(0, 4));
  return {
    all: {},
    thisMonth: wholeMonth(today),
    lastMonth: wholeMonth(monthBefore(today)),
    thisYear: wholeYear(year),
    lastYear: wholeYear(year - 1),
  }[period];
}
