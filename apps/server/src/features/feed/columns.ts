import { addDays, type Day } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import { firstOfMonth, monthAfter } from '@bank/contract/statements';
import { tidy } from '@bank/contract/text';
import { readAmount } from '../../core/reading/amounts';
import { readDay, type DateOrder } from '../../core/reading/days';

/** Its message follows the column's name and the value, as in `amount "x" is not an amount`. */
export class BadCell extends Error {}

export interface FeedFile {
  path: string;
  dateOrder?: DateOrder;
}

export interface Column<Value> {
  sqlType: 'text' | 'date' | 'numeric' | 'boolean';
  /** Is never given an empty cell. */
  read: (cell: string, file: FeedFile) => Value;
  isOptional?: boolean;
  /** No message quotes it. */
  isSecret?: boolean;
}

export type Columns = Record<string, Column<unknown>>;

export type LineOf<Layout extends Columns> = { line: number } & {
  [Name in keyof Layout]: ReturnType<Layout[Name]['read']>;
};

/** A column's name in a header and in SQL. */
export const snakeCase = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

export function bad(cause: string): never {
  throw new BadCell(cause);
}

export const optional = <Value>(column: Column<Value>): Column<Value | null> => ({
  ...column,
  isOptional: true,
});

export const textColumn = <Value extends string>(read: Column<Value>['read']): Column<Value> => ({
  sqlType: 'text',
  read,
});

export const atMost = (limit: number, text: string): string =>
  text.length <= limit ? text.normalize('NFC') : bad(`has more than ${limit} characters`);

export const oneLine = (limit: number) => textColumn((cell) => atMost(limit, tidy(cell)));

export const unrounded = (cell: string): string =>
  /^\d([.,]\d+)?E\+\d+$/i.test(cell) ? bad('was rounded by a spreadsheet. Export it as text') : cell;

export const coreId = textColumn((cell) => atMost(100, unrounded(cell)));

export const choice = <Choice extends string>(choices: readonly Choice[]) =>
  textColumn(
    (cell) => choices.find((one) => one === cell.toLowerCase()) ?? bad(`is none of ${choices.join(', ')}`),
  );

export const yesOrNo: Column<boolean> = {
  sqlType: 'boolean',
  read(cell) {
    if (/^(true|t|yes|y|1)$/i.test(cell)) return true;
    return /^(false|f|no|n|0)$/i.test(cell) ? false : bad('is neither true nor false');
  },
};

export const amount: Column<string> = {
  sqlType: 'numeric',
  read(cell) {
    const written = readAmount(cell) ?? bad('is not an amount such as -12.50, of at most 12 whole digits');
    return written.rounded ? bad('has a fraction of a cent') : toDecimal(written.amount);
  },
};

export const day: Column<Day> = {
  sqlType: 'date',
  read(cell, { dateOrder }) {
    const first = readDay(cell, dateOrder ?? 'mdy');
    const second = dateOrder || first === cell ? first : readDay(cell, 'dmy');
    if (first && second && first !== second)
      bad(`may be ${first} or ${second}. Give --date-order mdy or dmy`);
    return first ?? second ?? bad('is not a day such as 2027-03-31');
  },
};

/** The first day of a month written without a day: `2027-03`, `03/2027`, `03/27` or `Mar 2027`. */
function bareMonth(cell: string): Day | undefined {
  const [, first = '', second = ''] = /^(\w+)[-/. ](\w+)$/.exec(cell) ?? [];
  return readDay(/^\d{4}$/.test(first) ? `${first}-${second}-1` : `1-${first}-${second}`, 'dmy');
}

export const month: Column<Day> = {
  sqlType: 'date',
  read(cell, file) {
    const isWholeDay = readDay(cell, 'mdy') ?? readDay(cell, 'dmy');
    return isWholeDay
      ? firstOfMonth(day.read(cell, file))
      : (bareMonth(cell) ?? bad('is not a month such as 2027-03'));
  },
};

/** A day, or the last day of a month, as cards print it. */
export const lastDay: Column<Day> = {
  sqlType: 'date',
  read(cell, file) {
    const first = bareMonth(cell);
    return first ? addDays(monthAfter(first), -1) : day.read(cell, file);
  },
};
