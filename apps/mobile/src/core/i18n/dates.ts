import type { Day } from '@bank/contract/days';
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

export const formatMonth = (day: Day): string => format(dayToDate(day), 'MMMM yyyy');

/** The time, with the day too unless it is today. */
export const formatInstant = (instant: number | string): string =>
  format(instant, isToday(instant) ? 'h:mm a' : "h:mm a 'on' MMM d, yyyy");
