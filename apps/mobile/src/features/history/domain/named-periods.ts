import { addDays, isDay, type Day } from '@bank/contract/days';
import { wholeMonth, type DayRange, type Period } from './period';

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const MONTH = `(${MONTHS.join('|')})\\.?`;
const YEAR = '((?:19|20)\\d\\d)';
const OF_YEAR = `(?:,? (?:of )?(?:${YEAR}|['’](\\d\\d)|(this|last) year))?`;

/** Three months each, by the first. */
const QUARTERS: Record<string, number> = {
  q1: 1,
  q2: 4,
  q3: 7,
  q4: 10,
  spring: 3,
  summer: 6,
  fall: 9,
  autumn: 9,
  winter: 12,
};

type Parts = (string | undefined)[];

const twoDigits = (number: number | string = '') => String(number).padStart(2, '0');
const yearOf = (day: Day) => Number(day.slice(0, 4));
const monthNumber = (name = '') => MONTHS.findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;
const oneDay = (day: Day): DayRange[] => (isDay(day) ? [{ from: day, to: day }] : []);
const dayIn = (year: number, month?: number | string, date?: string) =>
  oneDay(`${year}-${twoDigits(month)}-${twoDigits(date)}`);

function monthsFrom(year: number, first: number, count = 1): DayRange[] {
  const last = first + count - 1;
  const end = last > 12 ? `${year + 1}-${twoDigits(last - 12)}` : `${year}-${twoDigits(last)}`;
  return dayIn(year, first, '1').map(({ from }) => ({ from, to: wholeMonth(end).to }));
}

/** In the year that was typed. Without one, the latest two that have begun. */
function inYears(
  [full, short, relative]: Parts,
  today: Day,
  within: (year: number) => DayRange[],
): DayRange[] {
  const year = yearOf(today);
  if (relative) return within(relative === 'last' ? year - 1 : year);
  if (full ?? short) return within(Number(full ?? `20${short}`));
  return [year, year - 1, year - 2]
    .flatMap(within)
    .filter(({ from }) => from <= today)
    .slice(0, 2);
}

/** Weeks start on Sunday. */
function weekOf(day: Day): DayRange {
  const from = addDays(day, -new Date(day).getUTCDay());
  return { from, to: addDays(from, 6) };
}

const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 365 / 12, year: 365 };

/** The ways to name a period, each with what it may mean. A longer way stands before one that lies inside it. */
export const PERIOD_WORDINGS: [pattern: string, read: (parts: Parts, today: Day) => Period[]][] = [
  [`${YEAR}-(\\d\\d)-(\\d\\d)`, ([year, month, date]) => dayIn(Number(year), month, date)],
  [`${YEAR}-(\\d\\d)`, ([year, month]) => monthsFrom(Number(year), Number(month))],
  [`(\\d\\d?)/${YEAR}`, ([month, year]) => monthsFrom(Number(year), Number(month))],
  [
    `(\\d\\d?)/(\\d\\d?)(?:/${YEAR}|/(\\d\\d))?`,
    ([month, date, ...year], today) => inYears(year, today, (each) => dayIn(each, month, date)),
  ],
  [
    `${MONTH} (\\d\\d?)(?:st|nd|rd|th)?${OF_YEAR}`,
    ([month, date, ...year], today) => inYears(year, today, (each) => dayIn(each, monthNumber(month), date)),
  ],
  [`${YEAR} ${MONTH}`, ([year, month]) => monthsFrom(Number(year), monthNumber(month))],
  [
    `(?:last |this )?${MONTH}${OF_YEAR}`,
    ([month, ...year], today) => inYears(year, today, (each) => monthsFrom(each, monthNumber(month))),
  ],
  [
    `(?:last |this )?(${Object.keys(QUARTERS).join('|')})${OF_YEAR}`,
    ([name = '', ...year], today) => inYears(year, today, (each) => monthsFrom(each, QUARTERS[name] ?? 0, 3)),
  ],
  [YEAR, ([year]) => monthsFrom(Number(year), 1, 12)],
  ['this month', () => ['thisMonth']],
  ['last month', () => ['lastMonth']],
  ['this year|ytd|year to date', () => ['thisYear']],
  ['last year', () => ['lastYear']],
  ['this week', (_, today) => [weekOf(today)]],
  ['last week', (_, today) => [weekOf(addDays(today, -7))]],
  [
    '(?:the )?(?:last|past)(?: ([1-9]\\d?|[1-9]\\d\\d(?= d)))? (day|week|month|year)s?',
    ([count = '1', unit = ''], today) => [
      { from: addDays(today, 1 - Math.ceil(Number(count) * (DAYS_IN[unit] ?? 1))), to: today },
    ],
  ],
  ['today', (_, today) => oneDay(today)],
  ['yesterday', (_, today) => oneDay(addDays(today, -1))],
];
