import { addDays } from '@bank/contract/days';
import { cents, toCents, type Cents } from '@bank/contract/money';
import { worthOf } from '@bank/contract/net-worth';
import { bankToday, type Database } from '../../core/database/connection';
import { readHistories, type AccountHistory } from './histories';

const MAX_MONTHS = 120;

/** A month's closing balance is the latest known by then, or else the earliest, moved by the rows between the two. */
function timelineOf(
  { predatesData, balance, since, closedIn, moved, stated }: AccountHistory,
  thisMonth: string,
) {
  const totals = moved.map(({ month, amount }) => ({ month, amount: toCents(amount) }));
  const movedUpTo = (last: string) =>
    totals.reduce((total, { month, amount }) => (month <= last ? total + amount : total), 0);
  const current = { since, beforeAnyRow: toCents(balance) - movedUpTo(thisMonth) };
  const known = stated
    .map(({ month, amount }) => ({ since: month, beforeAnyRow: toCents(amount) - movedUpTo(month) }))
    .concat(current);
  const [earliest = current] = known;
  const firstMoved = totals[0]?.month ?? since;
  return {
    predatesData,
    hasDataBy: (month: string) => earliest.since <= month || firstMoved <= month,
    closingBalance(month: string): Cents {
      if (closedIn !== null && closedIn <= month) return cents(0);
      const { beforeAnyRow } = known.findLast((anchor) => anchor.since <= month) ?? earliest;
      return cents(beforeAnyRow + movedUpTo(month));
    },
  };
}

export async function readNetWorth(db: Database, userId: string) {
  const thisMonth = (await bankToday(db)).slice(0, 7);
  const accounts = (await readHistories(db, userId)).map((history) => timelineOf(history, thisMonth));
  const worthIn = (month: string) =>
    worthOf(
      accounts.filter(({ hasDataBy }) => hasDataBy(month)).map((account) => account.closingBalance(month)),
    );

  const byMonth = [];
  let month = thisMonth;
  while (byMonth.length < MAX_MONTHS && accounts.some(({ hasDataBy }) => hasDataBy(month))) {
    const missing = accounts.filter(({ predatesData, hasDataBy }) => predatesData && !hasDataBy(month));
    byMonth.unshift({ month, accountsMissing: missing.length, ...worthIn(month) });
    month = addDays(`${month}-01`, -1).slice(0, 7);
  }
  return { ...worthIn(thisMonth), byMonth };
}
