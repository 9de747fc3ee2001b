import { addDays, isDay, type Day } from '@bank/contract/days';
import { NAMED_PERIODS, rangeOf, wholeMonth, type DayRange, type Period } from './period';

const CHART_MONTHS = 12;
const MS_PER_DAY = 86_400_000;

const monthNumber = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

const monthName = (number: number) =>
  `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;

const months = (first: number, last: number): DayRange => ({
  from: wholeMonth(monthName(first)).from,
  to: wholeMonth(monthName(last)).to,
});

const isSame = (a: Partial<DayRange>, b: Partial<DayRange>) => a.from === b.from && a.to === b.to;

/** The stretch of the same length just before or after: by months if it is whole months, and otherwise by days. */
function shifted(range: DayRange, step: -1 | 1): DayRange {
  const [first, last] = [monthNumber(range.from), monthNumber(range.to)];
  const monthCount = step * (last - first + 1);
  if (isSame(range, months(first, last))) return months(first + monthCount, last + monthCount);
  const dayCount = step * ((Date.parse(range.to) - Date.parse(range.from)) / MS_PER_DAY + 1);
  return { from: addDays(range.from, dayCount), to: addDays(range.to, dayCount) };
}

export const periodOf = (range: DayRange, today: Day): Period =>
  NAMED_PERIODS.find((name) => isSame(rangeOf(name, today), range)) ?? range;

/** Undefined for all time, and for a period that has not begun. */
export function stepPeriod(period: Period, step: -1 | 1, today: Day): Period | undefined {
  const { from, to } = rangeOf(period, today);
  const next = from && to ? shifted({ from, to }, step) : undefined;
  return next && isDay(next.from) && isDay(next.to) && (step < 0 || next.from <= today)
    ? periodOf(next, today)
    : undefined;
}

/** What a period is compared with. One that is still running is set against as much of the one before. */
export function rangeBefore(period: Period, today: Day): DayRange | undefined {
  const { from, to } = rangeOf(period, today);
  if (!from || !to || !stepPeriod(period, -1, today)) return undefined;
  const before = shifted({ from, to }, -1);
  if (today < from || today >= to) return before;
  if (!isSame({ from, to }, months(monthNumber(from), monthNumber(to)))) return before;
  const month = monthName(monthNumber(before.from) + monthNumber(today) - monthNumber(from));
  const sameDay = `${month}${today.slice(7)}`;
  return { from: before.from, to: isDay(sameDay) ? sameDay : wholeMonth(month).to };
}

/** The twelve months to chart. They stay put while the user steps through them. */
export function chartMonths(period: Period, today: Day): DayRange & { names: string[] } {
  const { from, to = today } = rangeOf(period, today);
  const [now, end] = [monthNumber(today), monthNumber(to)];
  const pageEnd = now - CHART_MONTHS * Math.floor((now - end) / CHART_MONTHS);
  const fitsPage = from !== undefined && end <= now && monthNumber(from) > pageEnd - CHART_MONTHS;
  const first = (fitsPage ? pageEnd : end) - CHART_MONTHS + 1;
  return {
    ...months(first, first + CHART_MONTHS - 1),
    names: Array.from({ length: CHART_MONTHS }, (_, index) => monthName(first + index)),
  };
}
