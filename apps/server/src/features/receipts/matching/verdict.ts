import { addDays, type Day } from '@bank/contract/days';
import { cents, toCents, toDecimal } from '@bank/contract/money';
import { DAYS_TO_POST, MAX_CANDIDATES } from '@bank/contract/receipts';
import type { Facts } from './facts';

const LARGEST_TIP = 0.4;

export interface Charge {
  id: string;
  accountId: string;
  postedAt: Day;
  amount: string;
  merchant: string;
  /** It has five photos, or another receipt was filed on it. */
  isTaken: boolean;
}

export interface Ledger {
  charges: Charge[];
  /** The customer's accounts whose digits, or whose card's, are on the receipt. */
  paidFrom: string[];
  declined: string[];
  today: Day;
}

/** The days on which a purchase may post. */
export const postingDays = (date: Day): Day[] =>
  Array.from({ length: DAYS_TO_POST + 1 }, (_, lag) => addDays(date, lag));

function compare(facts: Facts, { charges, paidFrom }: Ledger) {
  const windows = facts.dates.map((date) => ({ date, days: postingDays(date) }));
  const [total = NaN] = facts.totals;
  return charges.map((charge) => {
    const paid = toCents(charge.amount) * (facts.isRefund ? 1 : -1);
    const window = windows.find(({ days }) => days.includes(charge.postedAt));
    const naming = facts.naming(charge.merchant);
    return {
      ...charge,
      paid,
      naming,
      isNamed: naming === 'named' || naming === 'begun',
      date: window?.date,
      lag: window?.days.indexOf(charge.postedAt) ?? 0,
      isTotal: paid === total,
      mayBeTotal: facts.totals.includes(paid),
      mayHaveTip: paid > total && paid <= total * (1 + LARGEST_TIP),
      isItsCard: paidFrom.includes(charge.accountId),
      isOtherCard: paidFrom.length > 0 && !paidFrom.includes(charge.accountId),
    };
  });
}

type Match = ReturnType<typeof compare>[number];

/** Zero for a charge that is not worth offering. */
function likelihood(match: Match) {
  const { isNamed, naming, date, lag, isTotal, mayBeTotal, mayHaveTip, isOtherCard, isTaken } = match;
  if (!isTotal && [isNamed, date, mayBeTotal || (isNamed && mayHaveTip)].filter(Boolean).length < 2) return 0;
  const amount = mayBeTotal ? 30 + Number(isTotal) * 5 : Number(mayHaveTip) * 20;
  const name = naming === 'named' ? 30 : Number(isNamed) * 22;
  return amount + name + (date ? 25 - lag : 0) - Number(isOtherCard) * 10 - Number(isTaken) * 6;
}

/** The charges that fit the total, and the merchant or the date, while nothing on the receipt says otherwise. */
function fitting({ dates, paidBy, isTotalStated }: Facts, matches: Match[]): Match[] {
  const possible = matches.filter(({ mayBeTotal, isOtherCard }) => mayBeTotal && !isOtherCard);
  const certain = possible.filter(({ naming, date }) => naming === 'named' && date);
  // Less than that could be chance: cash leaves no charge, and round sums are common.
  if (certain.length > 0 || !isTotalStated) return certain;
  const hasLikelier = matches.some(({ isNamed, date, mayHaveTip }) => isNamed && date && mayHaveTip);
  return possible.filter(({ naming, date, paid, isTotal, isItsCard }) => {
    if (naming === 'begun') return date;
    if (!isTotal || paidBy === 'cash') return false;
    if (naming === 'named') return dates.length === 0;
    return date && !hasLikelier && paid % 100 !== 0 && (naming === 'nameless' || isItsCard);
  });
}

/** What to show of a receipt. Its likeliest charge settles which figure is the total, and the order of the date. */
function summary(facts: Facts, today: Day, match: Match | undefined) {
  const total = match?.mayBeTotal && match.isNamed ? match.paid : facts.totals[0];
  return {
    merchant: (match?.isNamed ? match.merchant : facts.heading) ?? null,
    date: match?.date ?? facts.dates.find((date) => date <= today) ?? facts.dates[0] ?? null,
    total: total === undefined ? null : toDecimal(cents(total)),
  };
}

/** Weighs a receipt against a customer's charges. `sure` is the one to file it on unasked. */
export function judge(facts: Facts, ledger: Ledger) {
  const matches = compare(facts, ledger);
  const [only, ...others] = fitting(facts, matches).filter(({ id }) => !ledger.declined.includes(id));
  const sure = others.length === 0 && !only?.isTaken ? only : undefined;
  // While its own charge may be on the way, last week's equal coffee is no offer.
  const isFresh = facts.dates.flatMap(postingDays).includes(ledger.today);
  const offered = matches
    .filter((match) => likelihood(match) && (match.date || !isFresh))
    .sort((a, b) => likelihood(b) - likelihood(a));
  return {
    sure: sure?.id,
    candidates: offered.slice(0, MAX_CANDIDATES).map(({ id }) => id),
    ...summary(facts, ledger.today, sure ?? offered[0]),
  };
}
