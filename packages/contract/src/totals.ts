import { magnitude, negate, sum, toCents, toDecimal } from './money';
import { byTagName } from './tags';
import { isCounted, isDebit, isSpending } from './transactions';
import type { Summary, TagTotal } from './wire/totals';
import type { TagLabel, Transaction } from './wire/transactions';

const net = (rows: Transaction[]) => sum(rows.map(({ amount }) => toCents(amount)));
const spent = (rows: Transaction[]) => toDecimal(negate(net(rows)));

const figures = (rows: Transaction[]) => ({
  count: rows.length,
  moneyIn: toDecimal(net(rows.filter((row) => isCounted(row) && !isDebit(row)))),
  moneyOut: toDecimal(magnitude(net(rows.filter((row) => isCounted(row) && isDebit(row))))),
});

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

function tagTotals(rows: Transaction[]): TagTotal[] {
  const labels = new Map<string | null, TagLabel>(
    rows.flatMap(({ tags }) => tags.map((tag) => [tag.id, tag])),
  );
  const tagIdsOf = (row: Transaction) => (row.tags.length === 0 ? [null] : row.tags.map(({ id }) => id));
  return groups<string | null>(rows.filter(isSpending), tagIdsOf)
    .map(([tagId, group]) => ({
      tagId,
      tag: labels.get(tagId) ?? null,
      count: group.length,
      spent: spent(group),
    }))
    .sort(
      (a, b) =>
        toCents(b.spent) - toCents(a.spent) || (a.tag && b.tag ? byTagName(a.tag, b.tag) : a.tag ? -1 : 1),
    );
}

/** The server's summary, for rows held on the phone. */
export function summarise(rows: Transaction[], { breakdown = true } = {}): Summary {
  const months = groups(breakdown ? rows : [], (row) => [row.postedAt.slice(0, 7)]);
  return {
    ...figures(rows),
    spentBeforeRefunds: spent(rows.filter((row) => isSpending(row) && isDebit(row))),
    byTag: breakdown ? tagTotals(rows) : [],
    byMonth: months
      .map(([month, group]) => ({
        month,
        ...figures(group),
        spent: spent(group.filter((row) => isCounted(row) && !row.isTransfer)),
      }))
      .sort((a, b) => (a.month < b.month ? -1 : 1)),
  };
}
