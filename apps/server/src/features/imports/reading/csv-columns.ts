import { isCashType, type AccountType } from '@bank/contract/accounts';
import { cents } from '@bank/contract/money';
import type { ChosenColumns, ImportQuestion } from '@bank/contract/wire/imports';
import { malformed } from '../../../core/errors';
import { readAmount } from '../../../core/reading/amounts';
import { columnsNamed, headingWords, type Role } from './csv-headings';
import { isAmountLike, isDayLike, type Table } from './csv-table';
import { cleanText } from './descriptions';
import { currencyIn } from './refusals';
import { balanceSteps } from './running-balance';
import { meaningOf } from './signs';

const NEIGHBORING_ROWS = 50;

/** Positions from 0. There is an `amount`, or else a `debit`, a `credit` or both. */
export interface Columns {
  date: number;
  /** Best first. */
  descriptions: number[];
  amount?: number;
  debit?: number;
  credit?: number;
  /** Words such as Debit and Sale, best first. */
  directions: number[];
  /** Another day, such as that of the purchase. */
  otherDate?: number;
  balance?: number;
  fee?: number;
  statuses: number[];
  isPending?: number;
  /** From and To, in a file that has only a note to describe a row. */
  parties?: number[];
  account?: number;
  checkNumber?: number;
  currency?: number;
}
type MoneyColumns = Pick<Columns, 'amount' | 'debit' | 'credit' | 'balance'>;

const positions = ({ width }: Table) => [...Array(width).keys()];

const valuesAt = ({ sample }: Table, at: number) => sample.map((cells) => cells[at] ?? '').filter(Boolean);

function holds(table: Table, at: number, test: (cell: string) => boolean): boolean {
  const values = valuesAt(table, at);
  return values.filter(test).length * 2 > values.length;
}

/** The best-named columns that hold what they should. Failing that the best-named, so that a row is refused by its line. */
function named(table: Table, role: Role, test: (cell: string) => boolean = () => true): number[] {
  const groups = columnsNamed(table.headings, role);
  const fitting = groups.map((group) => group.filter((at) => holds(table, at, test)));
  return fitting.find((group) => group.length > 0) ?? groups[0]?.slice(0, 1) ?? [];
}

function findDate(table: Table): number | undefined {
  const days = positions(table).filter((at) => holds(table, at, isDayLike));
  return named(table, 'date', isDayLike)[0] ?? days.find((at) => !holds(table, at, isAmountLike)) ?? days[0];
}

function moneyByHeading(table: Table): MoneyColumns | 'unclear' | undefined {
  const canHoldMoney = (at: number) => !holds(table, at, (cell) => /^\p{L}+$/u.test(cell));
  const first = (role: Role) => named(table, role, isAmountLike).find(canHoldMoney);
  const [debit, credit, payments] = [first('debit'), first('credit'), first('payments')];
  if (debit !== undefined && credit !== undefined) return { debit, credit };
  const [amount, rival] = named(table, 'amount', isAmountLike).filter((at) => ![debit, credit].includes(at));
  if (amount !== undefined) return rival === undefined ? { amount } : 'unclear';
  if ((debit ?? credit) === undefined) return undefined;
  return payments === undefined ? 'unclear' : { debit: debit ?? payments, credit: credit ?? payments };
}

/** Whether the balance mostly moves by each row's amount, with the rows listed either way round. */
function addsUp({ records }: Table, { amount, debit, credit, balance }: MoneyColumns): boolean {
  const rows = records.slice(0, NEIGHBORING_ROWS).map(({ cells }) => {
    const centsAt = (at = -1) => readAmount(cells[at] ?? '')?.amount;
    const net = cents(Math.abs(centsAt(credit) ?? 0) - Math.abs(centsAt(debit) ?? 0));
    return { amount: centsAt(amount) ?? net, balance: centsAt(balance) };
  });
  const moving = rows.filter((row) => row.amount !== 0);
  const steps = Math.max(...[moving, moving.toReversed()].map((order) => balanceSteps(order).along));
  return steps > 0 && steps * 2 >= moving.length;
}

/** Unsigned amounts beside an empty column may be the debits or the credits, and next month's file may hold the others. */
const mayBeOneSide = (table: Table, at: number) =>
  !valuesAt(table, at).some((cell) => (readAmount(cell)?.amount ?? 0) < 0) &&
  positions(table).some((other) => Math.abs(other - at) === 1 && valuesAt(table, other).length === 0);

function moneyByContent(table: Table, free: number[], holdsCash: boolean): MoneyColumns | undefined {
  const numbers = free.filter((at) => holds(table, at, isAmountLike));
  // Check and reference numbers have neither cents nor a sign.
  const withCents = numbers.filter((at) => valuesAt(table, at).some((cell) => /\D/.test(cell)));
  const inEveryRow = numbers.filter((at) => valuesAt(table, at).length === table.sample.length);
  const [first, second, third] = withCents.length > 0 ? withCents : inEveryRow;
  if (first === undefined) return undefined;
  if (second === undefined) return mayBeOneSide(table, first) ? undefined : { amount: first };
  // A card's balance may rise with a debit or with a credit.
  if (third !== undefined && !holdsCash) return undefined;
  const reading = (a?: number, b?: number): MoneyColumns =>
    third === undefined ? { amount: a, balance: b } : { debit: a, credit: b, balance: third };
  const [money, rival] = [reading(first, second), reading(second, first)].filter((one) => addsUp(table, one));
  return rival ? undefined : money;
}

function wordiest(table: Table, free: number[]): number[] {
  const letters = (at: number) => [...new Set(valuesAt(table, at))].join('').replace(/\P{L}/gu, '').length;
  return free
    .filter((at) => letters(at) > 0 && !holds(table, at, isDayLike))
    .sort((a, b) => letters(b) - letters(a))
    .slice(0, 1);
}

/** Columns that only ever say debit or credit come first, then those headed as a type. */
function findDirections(table: Table, free: number[]): number[] {
  const saysSide = (cell: string) => /^(debit|credit|dr|cr|d|c|dbit|crdt|deposit|withdrawal)$/i.test(cell);
  const isType = (at: number) =>
    /^(?!account|card|rewards?).*\b(type|direction|indicator)\b|^(details|transaction)$/.test(
      headingWords(table.headings[at] ?? ''),
    ) ||
    (table.headings.length === 0 &&
      holds(table, at, (cell) => /^(purchase|sale|payment|return)$/i.test(cell)));
  const plain = free.filter(
    (at) => holds(table, at, saysSide) && valuesAt(table, at).every((cell) => meaningOf(cell).direction),
  );
  // A lone C may as well mean cleared.
  const isTold = (at: number) => !/status|cl(ea)?r/i.test(table.headings[at] ?? '');
  return [...new Set([...plain.filter(isTold), ...free.filter(isType)])];
}

/** A column of codes. Under a heading such as Foreign Currency, they say nothing of the amounts. */
const unnamedCurrency = (table: Table) =>
  positions(table).find(
    (at) =>
      !/curr|ccy|desc|name|payee|type/i.test(table.headings[at] ?? '') &&
      table.sample.every((cells) => cells[at]?.length === 3 && currencyIn(cells[at])),
  );

function mainColumns(table: Table, holdsCash: boolean) {
  const date = findDate(table);
  const texts = columnsNamed(table.headings, 'description').flat();
  const taken = [
    date,
    ...texts,
    ...named(table, 'balance'),
    ...named(table, 'account'),
    ...named(table, 'checkNumber'),
  ];
  const free = positions(table).filter((at) => !taken.includes(at));
  const money = moneyByHeading(table) ?? moneyByContent(table, free, holdsCash);
  if (date === undefined || money === undefined || money === 'unclear') return undefined;
  const rest = free.filter((at) => !Object.values(money).includes(at));
  return { date, descriptions: texts.length > 0 ? texts : wordiest(table, rest), ...money };
}

function chosenColumns(table: Table, { date, description, amount, debit, credit }: ChosenColumns) {
  if ([date, description, amount, debit, credit].some((at) => at !== undefined && at >= table.width))
    throw malformed(`This file's columns are numbered from 0 to ${table.width - 1}`, 'choices');
  return { date, descriptions: [description], ...(amount === undefined ? { debit, credit } : { amount }) };
}

/** By the header's words where they say, and otherwise by what the columns hold. Undefined if that leaves it open. */
export function findColumns(table: Table, chosen?: ChosenColumns, type?: AccountType): Columns | undefined {
  const main = chosen
    ? chosenColumns(table, chosen)
    : mainColumns(table, type !== undefined && isCashType(type));
  if (!main) return undefined;
  const { descriptions, ...others } = main;
  const isFree = (at: number) => at !== descriptions[0] && !Object.values(others).includes(at);
  const optional = (role: Role) => named(table, role).find(isFree);
  // Beside a card member's name, the number is of that person's card on the one account.
  const listsCards = table.headings.some((heading) => /card ?(member|holder)/i.test(heading));
  const parties = [optional('from'), optional('to')].filter((at) => at !== undefined);
  const hasOnlyNote = /^(note|memo)/i.test(table.headings[descriptions[0] ?? -1] ?? '');
  return {
    directions: findDirections(table, positions(table).filter(isFree)),
    otherDate: columnsNamed(table.headings, 'date').flat().find(isFree),
    balance:
      optional('balance') ??
      positions(table).find(
        (at) => !table.headings[at] && isFree(at) && addsUp(table, { ...main, balance: at }),
      ),
    fee: optional('fee'),
    statuses: columnsNamed(table.headings, 'status').flatMap((group) => group.find(isFree) ?? []),
    isPending: optional('isPending'),
    parties: hasOnlyNote && parties.length === 2 ? parties : undefined,
    account: listsCards ? undefined : optional('account'),
    checkNumber: optional('checkNumber'),
    currency: optional('currency') ?? unnamedCurrency(table),
    ...main,
  };
}

export function columnsQuestion(table: Table): ImportQuestion {
  const label = (at: number) => {
    const examples = valuesAt(table, at).slice(0, 2).join(' · ') || 'empty';
    return cleanText(`${table.headings[at] || `Column ${at + 1}`}: ${examples}`.slice(0, 70));
  };
  return {
    choice: 'columns',
    message: 'Which column is which?',
    options: positions(table).map((at) => ({ value: at, label: label(at) })),
  };
}
