import type { Day } from '@bank/contract/days';
import type { Transaction } from '@bank/contract/wire/transactions';

export type Heading = { kind: 'upcoming' | 'pending' } | { kind: 'day'; day: Day };

export type ListItem = { key: string } & (
  { heading: Heading; row?: never } | { row: Transaction; heading?: never }
);

const ORDER = ['upcoming', 'pending', 'day'] as const;

export const sectionOf = ({ isUpcoming, status }: Transaction): Heading['kind'] =>
  isUpcoming ? 'upcoming' : status === 'pending' ? 'pending' : 'day';

/** Rows, newest first, under their headings. What has not posted yet leads. */
export function withHeadings(rows: readonly Transaction[]): ListItem[] {
  const items: ListItem[] = [];
  let current: string | undefined;
  for (const kind of ORDER) {
    for (const row of rows.filter((one) => sectionOf(one) === kind)) {
      const key = kind === 'day' ? row.postedAt : kind;
      if (key !== current)
        items.push({ key, heading: kind === 'day' ? { kind, day: row.postedAt } : { kind } });
      current = key;
      items.push({ key: row.id, row });
    }
  }
  return items;
}
