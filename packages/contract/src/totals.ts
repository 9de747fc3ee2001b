import { cents, magnitude, negate, sum, toCents, toDecimal, type Cents } from './money';
import { asksForRests, onlyTagOf, partOf, untaggedRest } from './parts';
import { byTagName } from './tags';
import { hasUntaggedSpending, isCounted, isDebit, isSpending } from './transactions';
import type { Summary, TagTotal } from './wire/totals';
import type { Transaction, TransactionFilter } from './wire/transactions';

export const UNTAGGED_SPENDING = { untagged: true, spending: true } as const;

/** The part of a row that a filter asks for, with the row's sign. For most filters that is all of it. */
export function amountUnder(row: Transaction, filter: TransactionFilter): Cents {
  const tagId = onlyTagOf(filter);
  const tag = row.tags.find(({ id }) => id === tagId);
  const part = tag ? partOf(tag) : asksForRests(filter) ? untaggedRest(row) : undefined;
  if (part === undefined) return toCents(row.amount);
  return isDebit(row) ? negate(part) : part;
}

/** What a row counts for under a filter. Every total and export adds up this one figure. */
export const countsFor = (row: Transaction, filter: TransactionFilter): Cents =>
  isCounted(row) ? amountUnder(row, filter) : cents(0);

const net = (rows: Transaction[], filter: TransactionFilter) =>
  sum(rows.map((row) => countsFor(row, filter)));

const spent = (rows: Transaction[], filter: TransactionFilter) => toDecimal(negate(net(rows, filter)));

function figures(rows: Transaction[], filter: TransactionFilter) {
  const credits = rows.filter((row) => !isDebit(row));
  return {
    count: rows.length,
    moneyIn: toDecimal(net(credits, filter)),
    moneyOut: toDecimal(magnitude(net(rows.filter(isDebit), filter))),
  };
}

function groups<Key>(rows: Transaction[], keysOf: (row: Transaction) => Key[]): [Key, Transaction[]][] {
  const grouped = new Map<Key, Transaction[]>();
  for (const row of rows) {
    for (const key of keysOf(row)) {
      const group = grouped.get(key) ?? [];
      group.push(row);
      grouped.set(key, group);
    }
  }
  return [...grouped];
}

function tagTotals(rows: Transaction[], { untagged }: TransactionFilter): TagTotal[] {
  const tagIdsOf = (row: Transaction) => [
    ...(untagged ? [] : row.tags.map(({ id }) => id)),
    ...(hasUntaggedSpending(row) ? [null] : []),
  ];
  return groups(rows.filter(isSpending), tagIdsOf)
    .map(([tagId, group]) => {
      const tag = group[0]?.tags.find(({ id }) => id === tagId);
      return {
        tagId,
        tag: tag ? { id: tag.id, name: tag.name, color: tag.color } : null,
        count: group.length,
        spent: spent(group, tagId ? { tagId: [tagId] } : UNTAGGED_SPENDING),
      };
    })
    .sort(
      (a, b) =>
        toCents(b.spent) - toCents(a.spent) || (a.tag && b.tag ? byTagName(a.tag, b.tag) : a.tag ? -1 : 1),
    );
}

/** The server's summary, for the rows on the phone that pass a filter. */
export function summarize(
  rows: Transaction[],
  { breakdown = true, ...filter }: TransactionFilter & { breakdown?: boolean },
): Summary {
  const months = groups(breakdown ? rows : [], (row) => [row.postedAt.slice(0, 7)]);
  const withoutTransfers = (some: Transaction[]) => some.filter(({ isTransfer }) => !isTransfer);
  return {
    ...figures(rows, filter),
    spentBeforeRefunds: spent(withoutTransfers(rows).filter(isDebit), filter),
    byTag: breakdown ? tagTotals(rows, filter) : [],
    byMonth: months
      .map(([month, group]) => ({
        month,
        ...figures(group, filter),
        spent: spent(withoutTransfers(group), filter),
      }))
      .sort((a, b) => (a.month < b.month ? -1 : 1)),
  };
}
