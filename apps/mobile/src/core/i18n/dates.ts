import { addDays, type Day } from '@bank/contract/days';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

/** Noon on that day in the phone's zone, so that no clock change can move it to another day. */
export function dayToDate(day: Day): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const dateToDay = (date: Date): Day => format(date, 'yyyy-MM-dd');

export const phoneToday = (): Day => dateToDay(new Date());

export const formatDay = (day: Day): string => format(dayToDate(day), 'MMM d, yyyy');

/** Without its year, if that is this year. */
export const formatNearDay = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? format(dayToDate(day), 'MMM d') : formatDay(day);

export const formatWeekday = (day: Day, today: Day): string =>
  `${format(dayToDate(day), 'EEEE')}, ${formatNearDay(day, today)}`;

export const formatMonth = (day: Day): string => format(dayToDate(day), 'MMMM yyyy');

/** As short as it can be said: `2026`, `May 2026`, `May 1–9, 2026`, or both days. */
export function formatRange({ from, to }: { from: Day; to: Day }): string {
  const year = to.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return year;
  if (from === to) return formatDay(to);
  if (from.slice(0, 7) !== to.slice(0, 7)) return `${formatNearDay(from, to)} – ${formatDay(to)}`;
  if (from.endsWith('-01') && addDays(to, 1).endsWith('-01')) return formatMonth(to);
  return `${formatNearDay(from, to)}–${format(dayToDate(to), 'd, yyyy')}`;
}

/** The time, with the day too unless it is today. */
export const formatInstant = (instant: number | string): string =>
  format(instant, isToday(instant) ? 'h:mm a' : "h:mm a 'on' MMM d, yyyy");
