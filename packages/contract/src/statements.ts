import { addDays, type Day } from './days';

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const monthBefore = (day: Day): Day => firstOfMonth(addDays(firstOfMonth(day), -1));

export const monthAfter = (day: Day): Day => firstOfMonth(addDays(firstOfMonth(day), 31));

export const statementFileName = (last4: string, periodMonth: Day): string =>
  `statement-${last4}-${periodMonth.slice(0, 7)}.pdf`;
