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

/** Up to this many, each row says so itself. */
const SHORT_RUN = 5;

/** Where the rows that are all already counted begin, as after an import. It is past the end unless they are many. */
export function countedFrom(items: readonly ListItem[]): number {
  const counted = items.map(({ row }) => row?.alreadyCounted);
  const start = counted.indexOf(true, counted.lastIndexOf(false) + 1);
  return start >= 0 && counted.slice(start).filter(Boolean).length > SHORT_RUN ? start : items.length;
}
