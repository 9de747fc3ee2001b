import { addDays, isDay, type Day } from '@bank/contract/days';

export type DateOrder = 'mdy' | 'dmy';

const LONGEST_DATE = 60;
const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME = /(?:t|,? (?:at )?)\d\d?:\d\d.*$/;
/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_START = '1899-12-30';

function dayFrom(year = '', month = '', day = ''): Day | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const number = /^[a-z]{3}/.test(month) ? MONTHS.findIndex((name) => name.startsWith(month)) + 1 : month;
  const text = `${century}${year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : undefined;
}

/**
 * Reads a day as banks and spreadsheets write it: `2026-10-31`, `20261031`, `10/31/26`, `31-Oct-2026`, `Oct 31, 2026`
 * or the serial `46326`. A time after it is dropped, so the day stays as written. `order` matters only for a day such
 * as `03/04/2026`: read it both ways to learn whether it is ambiguous.
 */
export function readDay(written: string, order: DateOrder): Day | undefined {
  if (isDay(written)) return written;
  if (written.length > LONGEST_DATE) return undefined;
  const text = written.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME, '').trim();
  if (/^[2-7]\d{4}(\.\d+)?$/.test(text)) return addDays(SERIAL_START, Math.floor(Number(text)));
  if (/^\d{8}(\d{6}(\.\d+)?\[.*\])?$/.test(text))
    return dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6, 8));

  const parts = text.replace(/(?<=\d)(?:st|nd|rd|th)\b/, '').split(/[-/., ]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return undefined;
  if (/^\d{4}$/.test(first)) return dayFrom(first, second, third);
  const monthFirst = /^[a-z]/.test(first) || (order === 'mdy' && !/^[a-z]/.test(second));
  return monthFirst ? dayFrom(third, first, second) : dayFrom(third, second, first);
}
