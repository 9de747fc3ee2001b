import { isCashType, type AccountType } from '@bank/contract/accounts';
import { addDays } from '@bank/contract/days';
import { cents } from '@bank/contract/money';
import { byDay, type FileBalance, type WrittenRow } from './statement';

const MOST_DAYS_PENDING = 10;

type Step = Partial<Pick<WrittenRow, 'amount' | 'balance'>>;

/** How often the balance moves by a row's amount, and how often by its opposite. */
export function balanceSteps(rows: readonly Step[]) {
  const steps = { along: 0, against: 0 };
  let before: number | undefined;
  for (const { amount, balance } of rows) {
    const change = (balance ?? NaN) - (before ?? NaN);
    if (change === amount) steps.along += 1;
    else if (-change === amount) steps.against += 1;
    before = balance;
  }
  return steps;
}

/** Banks list rows either way round. Within a single day, only the balances can tell which. */
export function oldestFirst(rows: WrittenRow[]): WrittenRow[] {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return rows;
  const reversed = [...rows].reverse();
  const fit = (order: WrittenRow[]) => {
    const { along, against } = balanceSteps(order);
    return 2 * along + against;
  };
  const isNewestFirst = (byDay(first, last) || fit(reversed) - fit(rows)) > 0;
  return (isNewestFirst ? reversed : [...rows]).sort(byDay);
}

/** Where all rows but those of the last few days have a balance, those have not posted yet. */
export function lastWithoutBalance(rows: WrittenRow[]): WrittenRow[] {
  const posted = rows.findIndex((row) => row.balance === undefined);
  const rest = rows.slice(posted);
  // A single balance above many rows is only where the file starts from.
  if (posted < (rest.length > 2 ? 2 : 1)) return [];
  const lastPossible = addDays(rest[0]?.day ?? '', MOST_DAYS_PENDING);
  return rest.every(({ balance, day }) => balance === undefined && day <= lastPossible) ? rest : [];
}

/** A wallet calls a top-up or a hold pending for good, although its balance has long counted it. */
export function stillPending(rows: WrittenRow[]): WrittenRow[] {
  const lastPostedDay = rows.findLast((row) => !row.isPending)?.day ?? '';
  const isSettled = ({ day, amount, balance }: WrittenRow, at: number) =>
    (balance ?? NaN) - (rows[at - 1]?.balance ?? NaN) === amount &&
    addDays(day, MOST_DAYS_PENDING) < lastPostedDay;
  return rows.filter((row, at) => row.isPending && !isSettled(row, at));
}

/** Adds each fee to its row's signed amount, in place, unless the amount includes it as far as the balance shows. */
export function addFees(rows: WrittenRow[]): void {
  const withFee = ({ amount, fee }: WrittenRow) => cents(amount + (fee ?? 0));
  const areExtra = rows.some(
    (row, at) =>
      row.fee && row.amount && (row.balance ?? NaN) - (rows[at - 1]?.balance ?? NaN) === withFee(row),
  );
  for (const row of rows) if (areExtra || row.amount === 0) row.amount = withFee(row);
}

/** The balance at the end of the last day that has one. `rows` are signed, and oldest first. */
export function closingBalance(rows: WrittenRow[], type: AccountType | undefined): FileBalance | undefined {
  const withBalance = rows.filter((row) => row.balance !== undefined);
  const last = withBalance.at(-1);
  if (!last) return undefined;

  // A card's or a loan's column may count what is owed, which rises as money goes out.
  const { along, against } = balanceSteps(rows);
  const holdsCash = type && isCashType(type);
  if (holdsCash === false && along === against) return undefined;
  const sign = !holdsCash && against > along ? -1 : 1;
  const after = (row: WrittenRow) => sign * (row.balance ?? 0);

  // One day's rows come in any order. The day ends with the balance from which no other row starts.
  const lastDay = withBalance.filter((row) => row.day === last.day);
  const starts = new Set(lastDay.map((row) => after(row) - row.amount));
  const closing = lastDay.filter((row) => !starts.has(after(row))).at(-1) ?? last;
  return { day: last.day, amount: cents(after(closing)) };
}
