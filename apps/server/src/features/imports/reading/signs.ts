import { isCashType, type AccountType } from '@bank/contract/accounts';
import { cents, formatMoney, magnitude } from '@bank/contract/money';
import type { ImportQuestion } from '@bank/contract/wire/imports';
import { BadLine } from '../../../core/reading/text';
import { quoted } from './refusals';
import { balanceSteps } from './running-balance';
import type { Direction, WrittenRow } from './statement';

const MONEY_IN =
  /^(c|in)$|\b(cr|crdt|credits?|dep|deposits?|directdep|div|dividend|dslip|income|refund|return|transfer (from|in))\b/;
const MONEY_OUT =
  /^(d|out|w d)$|\b(dr|db|dbit|(direct)?debits?|check|expense|purchase|sale|withdrawals?|transfer (to|out))\b/;
/** A payment or a charge is money in to the one who is paid, and a refund keeps the type of its purchase. */
const USUALLY_OUT = /\b(atm|cash|charge|fee|pay|payment|pos|repeatpmt|srvchg)\b/;

/** What a word such as `Sale` or `ACH_CREDIT` says of the way that money went. */
export function meaningOf(written: string, type?: AccountType): Pick<WrittenRow, 'direction' | 'leaning'> {
  const words = written
    .slice(0, 100)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace('credit card', '')
    .trim();
  const isDebt = type !== undefined && !isCashType(type);
  if (MONEY_IN.test(words)) return { direction: 1 };
  if (MONEY_OUT.test(words)) return { direction: -1 };
  if (type && /\b(int|interest)\b/.test(words)) return { direction: isDebt ? -1 : 1 };
  if (isDebt && /\b(charge|fee)\b/.test(words)) return { direction: -1 };
  if (isDebt && /\bpayment\b/.test(words)) return { direction: 1 };
  return USUALLY_OUT.test(words) ? { leaning: -1 } : {};
}

/** The sign that most amounts have. One with the other sign is a reversal. */
export const usualSign = (amounts: readonly number[]): Direction =>
  amounts.reduce((lead, amount) => lead + Math.sign(amount), 0) < 0 ? -1 : 1;

const usualSignOf = (rows: WrittenRow[]) => usualSign(rows.map((row) => row.amount));

const isPositive = (row: WrittenRow) => row.amount > 0;

function signQuestion(rows: WrittenRow[]): ImportQuestion[] {
  const sign = usualSignOf(rows);
  const example = rows.findLast((row) => Math.sign(row.amount) === sign);
  if (!example) return [];
  const row = `${quoted(example.description)} for ${formatMoney(magnitude(example.amount))}`;
  const options = [
    { value: sign > 0, label: 'Money out, such as a purchase' },
    { value: sign < 0, label: 'Money in, such as a deposit, a refund or paying off a card' },
  ];
  return [{ choice: 'purchasesArePositive', message: `Was ${row} money out or money in?`, options }];
}

/** Whether purchases are positive, as far as a running balance or the words beside the amounts show it. */
function shownBy(rows: WrittenRow[], holdsCash: boolean): boolean | undefined {
  const { along, against } = balanceSteps(rows);
  if (holdsCash && along !== against) return against > along;
  const agreeing = rows.reduce((lead, row) => lead + (row.direction ?? 0) * Math.sign(row.amount), 0);
  // Half is too few to turn the signs: a wallet pairs each payment with a top-up "from debit card".
  if (-agreeing * 2 > rows.length) return true;
  return agreeing > 0 && agreeing * 2 >= rows.length ? false : undefined;
}

/** An account that holds cash writes money out with a minus. Cards differ, and a file that is mostly positive may be one. */
function customFor(rows: WrittenRow[], type: AccountType | undefined): false | undefined {
  const isCustomary = type ? isCashType(type) && !rows.every(isPositive) : usualSignOf(rows) < 0;
  return isCustomary ? false : undefined;
}

/** A balance of cash that falls by a row's amount shows money out, whatever the words say. */
function directByBalance(rows: WrittenRow[]): void {
  rows.forEach((row, at) => {
    const change = (row.balance ?? NaN) - (rows[at - 1]?.balance ?? NaN);
    // Within a day, banks list rows in any order.
    const isSure = !row.direction || row.day !== rows[at - 1]?.day;
    if (isSure && Math.abs(change) === row.amount) row.direction = change > 0 ? 1 : -1;
  });
}

/** For amounts without signs: finds each row's direction, and returns the rows that one answer can settle together. */
function directUnsigned(rows: WrittenRow[], holdsCash: boolean): WrittenRow[] {
  const goes = (direction: Direction) => rows.some((row) => row.direction === direction);
  const saysOut = goes(-1);
  const { along, against } = balanceSteps(rows);
  const goesBothWays = (saysOut && (holdsCash || goes(1))) || (along > 0 && against > 0);
  if (!goesBothWays) return rows.filter((row) => !row.direction);

  if (holdsCash) directByBalance(rows);
  for (const row of rows) row.direction ??= row.leaning;
  const untold = rows.find((row) => !row.direction);
  if (!untold) return [];
  const cause = `nothing shows whether ${quoted(untold.description)} is money in or out. Download another format`;
  throw new BadLine(untold.line, cause);
}

/** Gives each row our sign, in place: negative for money out. `rows` are oldest first. */
export function settleSigns(rows: WrittenRow[], type: AccountType | undefined, choice: boolean | undefined) {
  const holdsCash = type !== undefined && isCashType(type);
  const going = (direction?: Direction) => rows.filter((row) => row.direction === direction);
  const hasNoSigns =
    rows.every(isPositive) ||
    (going(undefined).every(isPositive) &&
      [going(1), going(-1)].every((side) => side.length > 0 && usualSignOf(side) > 0) &&
      going(-1).filter(isPositive).length * 2 > going(-1).length);

  const bySign = hasNoSigns ? directUnsigned(rows, holdsCash) : rows;
  const purchasesArePositive = shownBy(bySign, holdsCash) ?? choice ?? customFor(bySign, type);
  const questions = purchasesArePositive === undefined ? signQuestion(bySign) : [];
  for (const row of rows) {
    const factor = (hasNoSigns && row.direction) || (purchasesArePositive ? -1 : 1);
    row.amount = cents(factor * row.amount);
  }
  return { purchasesArePositive, questions };
}
