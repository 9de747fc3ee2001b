import { isCashType, type AccountType } from '@bank/contract/accounts';
import { cents, formatMoney, magnitude } from '@bank/contract/money';
import type { ImportQuestion } from '@bank/contract/wire/imports';
import { BadLine } from '../../../core/reading/text';
import { quoted } from './refusals';
import { balanceSteps } from './running-balance';
import type { Direction, WrittenRow } from './statement';

const MONEY_IN =
  /^(c|in)$|\b(cr|crdt|credits?|dep|deposits?|dividend|dslip|income|refund|return|transfer (from|in))\b/;
const MONEY_OUT =
  /^(d|out|w d)$|\b(dr|db|dbit|debits?|charge|check|expense|fee|pos|purchase|sale|withdrawals?|transfer (to|out))\b/;

/** Which way a word such as `Sale` or `ACH_CREDIT` says that money went. */
export function directionOf(written: string, type?: AccountType): Direction | undefined {
  const words = written
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace('credit card', '')
    .trim();
  if (MONEY_IN.test(words)) return 1;
  if (MONEY_OUT.test(words)) return -1;
  if (!type) return undefined;
  // These two mean the opposite on a card or a loan.
  if (/\binterest\b/.test(words)) return isCashType(type) ? 1 : -1;
  if (/\bpayment\b/.test(words)) return isCashType(type) ? -1 : 1;
  return undefined;
}

/** The sign that most amounts have. One with the other sign is a reversal. */
export const usualSign = (amounts: readonly number[]): Direction =>
  amounts.reduce((lead, amount) => lead + Math.sign(amount), 0) < 0 ? -1 : 1;

const usualSignOf = (rows: WrittenRow[]) => usualSign(rows.map((row) => row.amount));

function signQuestion(rows: WrittenRow[]): ImportQuestion[] {
  const sign = usualSignOf(rows);
  const example = rows.filter((row) => Math.sign(row.amount) === sign).at(-1);
  if (!example) return [];
  const row = `${quoted(example.description)} for ${formatMoney(magnitude(example.amount))}`;
  const options = [
    { value: sign > 0, label: 'Money out, such as a purchase' },
    { value: sign < 0, label: 'Money in, such as a deposit, a refund or paying off a card' },
  ];
  return [{ choice: 'purchasesArePositive', message: `Was ${row} money out or money in?`, options }];
}

/** Whether purchases are positive, as far as the words beside the amounts or a running balance show it. */
function shownBy(rows: WrittenRow[], holdsCash: boolean): boolean | undefined {
  const agreeing = rows.reduce((lead, row) => lead + (row.direction ?? 0) * Math.sign(row.amount), 0);
  if (agreeing !== 0 && Math.abs(agreeing) * 2 >= rows.length) return agreeing < 0;
  const { along, against } = balanceSteps(rows);
  return holdsCash && along !== against ? against > along : undefined;
}

/** An account that holds cash writes money out with a minus. Cards differ, and a file that is mostly positive may be one. */
function customFor(rows: WrittenRow[], type: AccountType | undefined): false | undefined {
  const isCustomary = type ? isCashType(type) && rows.some((row) => row.amount < 0) : usualSignOf(rows) < 0;
  return isCustomary ? false : undefined;
}

/** Gives each row our sign, in place: negative for money out. `rows` are oldest first. */
export function settleSigns(rows: WrittenRow[], type: AccountType | undefined, choice: boolean | undefined) {
  const going = (direction?: Direction) => rows.filter((row) => row.direction === direction);
  const [moneyIn, moneyOut, unmarked] = [going(1), going(-1), going(undefined)];
  const hasNoSigns =
    usualSignOf(moneyIn) > 0 && usualSignOf(moneyOut) > 0 && unmarked.every((row) => row.amount > 0);

  const [untold] = unmarked;
  if (hasNoSigns && untold) {
    const { along, against } = balanceSteps(unmarked);
    const goesBothWays = (moneyIn.length > 0 && moneyOut.length > 0) || (along > 0 && against > 0);
    const cause = `nothing shows whether ${quoted(untold.description)} is money in or out. Download OFX or QFX instead`;
    if (goesBothWays) throw new BadLine(untold.line, cause);
  }

  const bySign = hasNoSigns ? unmarked : rows;
  const purchasesArePositive =
    shownBy(bySign, type !== undefined && isCashType(type)) ?? choice ?? customFor(bySign, type);
  const questions = purchasesArePositive === undefined ? signQuestion(bySign) : [];
  for (const row of rows) {
    const factor = (hasNoSigns && row.direction) || (purchasesArePositive ? -1 : 1);
    row.amount = cents(factor * row.amount);
  }
  return { purchasesArePositive, questions };
}
