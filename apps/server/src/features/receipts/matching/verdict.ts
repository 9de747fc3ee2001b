import { addDays, type Day } from '@bank/contract/days';
import { cents, toCents, toDecimal } from '@bank/contract/money';
import { DAYS_TO_POST, MAX_CANDIDATES } from '@bank/contract/receipts';
import type { Facts } from './facts';

const LARGEST_TIP = 0.4;
/** The share of a merchant's name from which a receipt counts as naming it. */
const NAMED = 0.6;
/** By how much another merchant's name must fit better, for the receipt to be that one's. */
const CLEARLY_BETTER = 0.2;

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
  /** Merchants that the customer has paid lately. */
  merchants: string[];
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
    const nameShare = facts.names(charge.merchant);
    return {
      ...charge,
      paid,
      nameShare,
      isNamed: nameShare >= NAMED,
      date: window?.date,
      lag: window?.days.indexOf(charge.postedAt) ?? 0,
      isTotal: paid === total,
      mayBeTotal: facts.totals.includes(paid),
      mayHaveTip: paid > total && paid <= total * (1 + LARGEST_TIP),
      isOtherCard: paidFrom.length > 0 && !paidFrom.includes(charge.accountId),
    };
  });
}

type Match = ReturnType<typeof compare>[number];

/** Zero for a charge that is not worth offering. */
function likelihood({
  isNamed,
  nameShare,
  date,
  lag,
  isTotal,
  mayBeTotal,
  mayHaveTip,
  isOtherCard,
  isTaken,
}: Match) {
  if (!isTotal && [isNamed, date, mayBeTotal || (isNamed && mayHaveTip)].filter(Boolean).length < 2) return 0;
  const amount = mayBeTotal ? 30 + Number(isTotal) * 5 : Number(mayHaveTip) * 20;
  const name = isNamed ? 15 + nameShare * 15 : 0;
  return amount + name + (date ? 25 - lag : 0) - Number(isOtherCard) * 10 - Number(isTaken) * 6;
}

/** The charges that fit the total, and the merchant or the date, while nothing on the receipt says otherwise. */
function fitting(facts: Facts, matches: Match[], { merchants }: Ledger): Match[] {
  const known = new Set([...merchants, ...matches.map(({ merchant }) => merchant)]);
  const bestKnown = Math.max(0, ...[...known].map(facts.namesAtHead));
  const fits = matches.filter(({ isNamed, nameShare, date, paid, isTotal, mayBeTotal, isOtherCard }) => {
    if (isOtherCard || (bestKnown >= NAMED && bestKnown > nameShare + CLEARLY_BETTER)) return false;
    if (isNamed && date) return mayBeTotal;
    // One clue alone could be chance: cash leaves no charge, and round sums are common.
    if (!isTotal || !facts.isTotalStated) return false;
    if (isNamed) return facts.dates.length === 0 && facts.paidBy !== 'cash';
    return date && facts.paidBy === 'card' && paid % 100 !== 0;
  });
  const named = fits.filter(({ isNamed }) => isNamed);
  return named.length > 0 ? named : fits;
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
  const [only, ...others] = fitting(facts, matches, ledger).filter(({ id }) => !ledger.declined.includes(id));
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
