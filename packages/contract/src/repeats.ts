import { addDays, type Day } from './days';
import { refusal, type Refusal } from './refusal';
import type { Movement, Repeat } from './wire/movements';

type SeriesPlace = NonNullable<Movement['repeat']>;

export const REPEAT_PERIODS = ['week', 'twoWeeks', 'month'] as const;
export type RepeatPeriod = (typeof REPEAT_PERIODS)[number];

export const MAX_REPEAT_COUNT = 2000;

/** The same day of the month, or the last day of a shorter month. */
function addMonths(day: Day, count: number): Day {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const sameDate = Date.UTC(year, month - 1 + count, date);
  const lastOfMonth = Date.UTC(year, month + count, 0);
  return new Date(Math.min(sameDate, lastOfMonth)).toISOString().slice(0, 10);
}

/** The first `limit` dates of a series, or all of a shorter one. SQL twin: `occurrence_day`. */
export function repeatDays(first: Day, { every, count, until }: Repeat, limit: number): Day[] {
  const days = Array.from({ length: Math.min(limit, count ?? limit) }, (_, index) =>
    every === 'month' ? addMonths(first, index) : addDays(first, index * (every === 'week' ? 7 : 14)),
  );
  return days.filter((day) => !until || day <= until);
}

export function checkRepeatCount(count: number): Refusal | undefined {
  if (Number.isInteger(count) && count >= 1 && count <= MAX_REPEAT_COUNT) return undefined;
  return refusal('repeat_count_invalid', `Enter a number of times from 1 to ${MAX_REPEAT_COUNT}`, 'count');
}

export function checkRepeatUntil(until: Day, first: Day): Refusal | undefined {
  if (until >= first) return undefined;
  return refusal('repeat_ends_too_soon', 'The end date cannot be before the first date', 'until');
}

export function checkRepeat({ count = null, until = null }: Repeat, first: Day): Refusal | undefined {
  if (count !== null && until !== null)
    return refusal('repeat_two_ends', 'End after a number of times or on a date, not both', 'repeat');
  if (count !== null) return checkRepeatCount(count);
  return until === null ? undefined : checkRepeatUntil(until, first);
}

/** A new date for one occurrence. Alone, it keeps its place in line; with the later ones, it keeps within the end date. */
export function checkOccurrenceDay(
  day: Day,
  { until, nextOn }: SeriesPlace,
  andLater: boolean,
): Refusal | undefined {
  if (andLater && until && day > until)
    return refusal(
      'date_after_end',
      'Choose a date on or before the day that the repeats end',
      'scheduledFor',
    );
  if (andLater || !nextOn || day < nextOn) return undefined;
  return refusal(
    'date_after_next',
    'Choose a date before the next one, or change the later ones too',
    'scheduledFor',
  );
}
