import type { AccountType } from '@bank/contract/accounts';
import { cents, type Cents } from '@bank/contract/money';
import { decimalMarkOf, readAmount } from '../../../core/reading/amounts';
import type { CsvRecord } from '../../../core/reading/csv';
import { readDay, type DateOrder } from '../../../core/reading/days';
import { BadLine } from '../../../core/reading/text';
import type { Columns } from './csv-columns';
import { descriptionJoiner } from './csv-split-cells';
import { filledWidth, SIDE_AFTER_AMOUNT, type Table } from './csv-table';
import { describe } from './descriptions';
import { currencyIn, isDollars, quoted, requireDollars } from './refusals';
import { meaningOf, usualSign } from './signs';
import type { Statement, WrittenRow } from './statement';

const NOT_POSTED =
  /^(pending|processing|authori[sz]|(on )?hold|temporary|unposted|uncleared|scheduled|declined|denied|cancel|void|failed|memo)/i;
/** How a file without a column for the status says so. */
const PENDING_TEXT = /^pending ?[-–:]/i;
const BALANCE_LINE =
  /^((beginning|opening|starting|previous|ending|closing) balance( as of .*)?|balance (brought )?forward)$/i;
const TOTAL_LINE =
  /^((grand |sub-?)?totals?|sum|net|balance)( (of )?(debits|credits|deposits|withdrawals|payments|charges))?:?$/i;

const OWN_EXPORT = 'Note,Status,Transfer,Photos,ID';

function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}

/** A wallet names both people beside its note. A request for money comes from the one who is paid. */
function withOtherParty(note: string, [from, to]: string[], amount: number, kind = ''): string {
  const other = amount < 0 === /charge|request/i.test(kind) ? from : to;
  return other && note ? `${other} for "${note}"` : other || note;
}

/** Makes the function that reads one record, or says why it is left out. */
export function rowReader(
  table: Table,
  columns: Columns,
  dateOrder: DateOrder,
  type: AccountType | undefined,
) {
  const statusAt = [columns.date, ...columns.statuses];
  const isUnposted = (cells: string[]) =>
    statusAt.some((at) => NOT_POSTED.test(cells[at] ?? '')) ||
    (columns.isPending !== undefined && /^(true|y|1)/i.test(cells[columns.isPending] ?? '')) ||
    (columns.statuses.length === 0 && PENDING_TEXT.test(cells[columns.descriptions[0] ?? 0] ?? ''));
  // A bank may give its pending rows the other sign.
  const posted = table.sample.filter((cells) => !isUnposted(cells));
  const cellsAt = (at?: number) => posted.map((cells) => cells[at ?? -1] ?? '');
  const moneyAt = [columns.amount, columns.debit, columns.credit].filter((at) => at !== undefined);
  const decimalMark = decimalMarkOf([...moneyAt, columns.balance].flatMap(cellsAt));
  const centsIn = (cell: string) => readAmount(cell.replace(SIDE_AFTER_AMOUNT, ''), decimalMark)?.amount;
  const signAt = (at?: number) => usualSign(cellsAt(at).map((cell) => centsIn(cell) ?? 0));
  const [debitSign, creditSign, feeSign] = [
    signAt(columns.debit),
    signAt(columns.credit),
    signAt(columns.fee),
  ];
  const dayIn = remembering((cell) => readDay(cell, dateOrder));
  const meaningIn = remembering((cell) => meaningOf(cell, type));
  const widest = Math.max(
    table.lastFilled,
    table.sample.length > 2 ? Math.min(...table.sample.map(filledWidth)) : 0,
  );
  const rejoined = descriptionJoiner(table, columns.descriptions[0], widest);
  // In our own export a note can change, and a void is a pair of rows that cancel out.
  const isOwnExport = table.headings.join().includes(OWN_EXPORT);
  const textsAt = isOwnExport ? columns.descriptions.slice(0, 1) : columns.descriptions;
  // Rows that have no posting day yet stand above the others.
  const firstPostedLine = /post/i.test(table.headings[columns.date] ?? '')
    ? (table.records.find(({ cells }) => cells[columns.date])?.line ?? 0)
    : 0;

  return ({ line, cells: written }: CsvRecord): WrittenRow | keyof Statement['leftOut'] => {
    const cells = rejoined(written);
    const cell = (at?: number) => (at === undefined ? '' : (cells[at] ?? ''));
    const money = (at?: number): Cents | undefined => {
      if (/^\$? *-*$/.test(cell(at))) return undefined;
      const amount = centsIn(cell(at));
      if (amount !== undefined) return amount;
      if (/\d/.test(cell(at))) requireDollars(currencyIn(cell(at)));
      throw new BadLine(line, `${quoted(cell(at))} is not an amount`);
    };
    const date = cell(columns.date);
    const texts = textsAt.map(cell);
    const [text = ''] = texts;
    const isPending = isUnposted(cells);
    if (BALANCE_LINE.test(text)) return 'totals';
    if (isOwnExport && cell(columns.statuses[0]).startsWith('revers')) return 'zero';

    const day = dayIn(date);
    if (!day) {
      const startsLikeDate = /^\d+[-/.]\d/.test(date);
      if (!startsLikeDate && !moneyAt.some((at) => /\d/.test(cell(at)))) return 'titles';
      if (/total|balance/i.test(date) || (!startsLikeDate && cells.some((any) => TOTAL_LINE.test(any))))
        return 'totals';
      if (date === '' && text === '') return 'totals';
      if (isPending || (date === '' && (line < firstPostedLine || dayIn(cell(columns.otherDate)))))
        return 'pending';
      throw new BadLine(line, date ? `${quoted(date)} is not a date` : `${quoted(text)} has no date`);
    }
    const balance = columns.balance === undefined ? undefined : centsIn(cell(columns.balance));
    if (isPending && (balance === undefined || !isDollars(cell(columns.currency)))) return 'pending';
    // Such as an amount of 1,041.20 without quotes, which would be read as 1.
    if (cells.length > widest && filledWidth(cells) > widest)
      throw new BadLine(line, `${quoted(cells.slice(widest).join(' '))} lies beyond the last column`);
    requireDollars(cell(columns.currency));

    const [amount, debit, credit] = [money(columns.amount), money(columns.debit), money(columns.credit)];
    // A remark, such as of a fee waived, has none. Only a column of balances can show that no amount was lost.
    if ((amount ?? debit ?? credit ?? columns.balance) === undefined)
      throw new BadLine(line, `${quoted(text)} has no amount`);
    const side = SIDE_AFTER_AMOUNT.exec(cell(columns.amount))?.[0] ?? '';
    const kinds = columns.directions.map(cell);
    const meanings = [side, ...kinds].map(meaningIn);
    const fee = columns.fee === undefined ? undefined : centsIn(cell(columns.fee));
    const kind = kinds.at(-1);
    if (columns.parties) texts[0] = withOtherParty(text, columns.parties.map(cell), amount ?? 0, kind);
    return {
      line,
      day,
      amount: amount ?? cents(creditSign * (credit ?? 0) - debitSign * (debit ?? 0)),
      description: describe(line, texts, { kind, checkNumber: cell(columns.checkNumber) || kind }),
      direction: meanings.find(({ direction }) => direction)?.direction,
      leaning: meanings.find(({ leaning }) => leaning)?.leaning,
      fee: fee && cents(-feeSign * fee),
      balance,
      isPending,
    };
  };
}
