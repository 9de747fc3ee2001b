import type { AccountType } from '@bank/contract/accounts';
import { cents, type Cents } from '@bank/contract/money';
import { decimalMarkOf, readAmount } from '../../../core/reading/amounts';
import type { CsvRecord } from '../../../core/reading/csv';
import { readDay, type DateOrder } from '../../../core/reading/days';
import { BadLine } from '../../../core/reading/text';
import type { Columns } from './csv-columns';
import { filledWidth, SIDE_AFTER_AMOUNT, type Table } from './csv-table';
import { describe } from './descriptions';
import { quoted, requireDollars } from './refusals';
import { directionOf, usualSign } from './signs';
import type { Statement, WrittenRow } from './statement';

const NOT_POSTED =
  /^(pending|processing|authori[sz]|(on )?hold|temporary|unposted|uncleared|scheduled|declined|denied|cancel|void|failed)/i;
const BALANCE_LINE =
  /^((beginning|opening|starting|previous|ending|closing) balance( as of .*)?|balance (brought )?forward)$/i;
const TOTAL_LINE =
  /^((grand |sub-?)?totals?|sum|net|balance)( (of )?(debits|credits|deposits|withdrawals|payments|charges))?:?$/i;
const OTHER_CURRENCY = new RegExp(
  `[€£¥₹₩]|\\b(${Intl.supportedValuesOf('currency').join('|')})\\b|\\b(CA?|AU?|NZ|MX)\\$`,
);

/** The code or symbol of a currency in a heading or an amount. */
export const currencyIn = (text: string): string | undefined => OTHER_CURRENCY.exec(text)?.[0];

function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}

/** Makes the function that reads one record, or says why it is left out. */
export function rowReader(
  table: Table,
  columns: Columns,
  dateOrder: DateOrder,
  type: AccountType | undefined,
) {
  const cellsAt = (at?: number) => table.sample.map((cells) => cells[at ?? -1] ?? '');
  const moneyAt = [columns.amount, columns.debit, columns.credit].filter((at) => at !== undefined);
  const decimalMark = decimalMarkOf([...moneyAt, columns.balance].flatMap(cellsAt));
  const centsIn = (cell: string) => readAmount(cell.replace(SIDE_AFTER_AMOUNT, ''), decimalMark)?.amount;
  const signAt = (at?: number) => usualSign(cellsAt(at).map((cell) => centsIn(cell) ?? 0));
  const [debitSign, creditSign] = [signAt(columns.debit), signAt(columns.credit)];
  const dayIn = remembering((cell) => readDay(cell, dateOrder));
  const directionIn = remembering((cell) => directionOf(cell, type));
  const widest = Math.max(
    table.width,
    table.sample.length > 2 ? Math.min(...table.sample.map(filledWidth)) : 0,
  );

  return ({ line, cells }: CsvRecord): WrittenRow | keyof Statement['leftOut'] => {
    const cell = (at?: number) => (at === undefined ? '' : (cells[at] ?? ''));
    const money = (at?: number): Cents | undefined => {
      if (/^\$? *-*$/.test(cell(at))) return undefined;
      const amount = centsIn(cell(at));
      if (amount !== undefined) return amount;
      if (/\d/.test(cell(at))) requireDollars(currencyIn(cell(at)));
      throw new BadLine(line, `${quoted(cell(at))} is not an amount`);
    };
    const date = cell(columns.date);
    const texts = columns.descriptions.map(cell);
    const [text = ''] = texts;
    if (NOT_POSTED.test(cell(columns.status)) || NOT_POSTED.test(date)) return 'pending';
    if (BALANCE_LINE.test(text)) return 'totals';

    const day = dayIn(date);
    if (!day) {
      const startsLikeDate = /^\d+[-/.]\d/.test(date);
      if (!startsLikeDate && !moneyAt.some((at) => /\d/.test(cell(at)))) return 'titles';
      if (/total|balance/i.test(date) || (!startsLikeDate && cells.some((any) => TOTAL_LINE.test(any))))
        return 'totals';
      if (date === '' && text === '') return 'totals';
      if (date === '' && dayIn(cell(columns.otherDate))) return 'pending';
      throw new BadLine(line, date ? `${quoted(date)} is not a date` : `${quoted(text)} has no date`);
    }
    // Such as an amount of 1,041.20 without quotes, which would be read as 1.
    if (cells.length > widest && filledWidth(cells) > widest)
      throw new BadLine(line, `${quoted(cells.slice(widest).join(' '))} lies beyond the last column`);
    requireDollars(cell(columns.currency));

    const [amount, debit, credit] = [money(columns.amount), money(columns.debit), money(columns.credit)];
    const balance = columns.balance === undefined ? undefined : centsIn(cell(columns.balance));
    // A remark, such as of a fee waived, fills neither of two columns, or only repeats the balance.
    if (columns.amount !== undefined && amount === undefined && balance === undefined)
      throw new BadLine(line, `${quoted(text)} has no amount`);
    const side = SIDE_AFTER_AMOUNT.exec(cell(columns.amount))?.[0] ?? '';
    return {
      line,
      day,
      amount: amount ?? cents(creditSign * (credit ?? 0) - debitSign * (debit ?? 0)),
      description: describe(line, texts, cell(columns.checkNumber)),
      direction: [side, ...columns.directions.map(cell)].map(directionIn).find(Boolean),
      balance,
    };
  };
}
