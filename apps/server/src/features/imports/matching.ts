import type { Day } from '@bank/contract/days';
import { inTurns } from './in-turns';
import { namingWords } from './reading/descriptions';
import { byDay, type FileRow } from './reading/statement';
import { lastSighting, TYPED, type HeldRow, type Sighting } from './sightings';

const MOST_DAYS_APART = 3;
/** Nearest first, and earlier before later, since a purchase posts after it is made. */
const DAY_SHIFTS = [0, -1, 1, -2, 2, -3, 3];
/** How many rows of one day and amount are compared by their words. */
const MOST_COMPARED = 20;

interface Candidate extends Sighting {
  held: HeldRow;
}
type Pairs = Map<FileRow, Candidate>;
/** Whether the file ought to hold a candidate. */
type IsExpected = (candidate: Candidate) => boolean;

const dayNumber = (day: Day) => Date.parse(day) / 86_400_000;

async function grouped<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  await inTurns(items, (item) => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Groups to `pop` from, earliest first. */
const stacked = <Key>(candidates: Candidate[], keyOf: (candidate: Candidate) => Key) =>
  grouped([...candidates].reverse(), keyOf);

/** Strongest first. An id counts only beside the day and the amount, since banks reuse ids. */
const IDENTITIES: ((row: FileRow) => string | undefined)[] = [
  (row) => row.sourceId && `${row.day} ${row.amount} ${row.sourceId} ${row.description.toLowerCase()}`,
  (row) => `${row.day} ${row.amount} ${row.description.toLowerCase()}`,
  (row) => row.sourceId && `${row.day} ${row.amount} ${row.sourceId}`,
];

async function pairSameLayout(rows: FileRow[], candidates: Candidate[]): Promise<Pairs> {
  const pairs: Pairs = new Map();
  const free = new Set(candidates);
  for (const identity of IDENTITIES) {
    const stacks = await stacked([...free], identity);
    stacks.delete(undefined);
    if (stacks.size === 0) continue;
    await inTurns(rows, (row) => {
      const twin = pairs.has(row) ? undefined : stacks.get(identity(row))?.pop();
      if (!twin) return;
      pairs.set(row, twin);
      free.delete(twin);
    });
  }
  return pairs;
}

const shareAWord = (shortest: number) => (a: FileRow, b: FileRow) => {
  const other = b.description.toLowerCase();
  const words = [a.description.toLowerCase(), ...namingWords(a.description)];
  return words.some((word) => word.length >= shortest && other.includes(word));
};

/** Rows that read alike go first, so that a note follows its own merchant. Outside the file's days, no others pair. */
async function pairNearest(rows: FileRow[], candidates: Candidate[], isExpected: IsExpected): Promise<Pairs> {
  const pairs: Pairs = new Map();
  const stacks = await stacked(candidates, ({ day }) => dayNumber(day));
  let open = rows;
  // Three letters may be CVS, but also COM or INC.
  for (const fits of [shareAWord(4), shareAWord(1), isExpected]) {
    for (const shift of DAY_SHIFTS) {
      if (pairs.size === Math.min(rows.length, candidates.length)) return pairs;
      await inTurns(open, (row) => {
        const stack = stacks.get(dayNumber(row.day) + shift) ?? [];
        const twin = stack.slice(-MOST_COMPARED).findLast((candidate) => fits(candidate, row));
        if (!twin) return;
        pairs.set(row, twin);
        stack.splice(stack.lastIndexOf(twin), 1);
      });
      open = open.filter((row) => !pairs.has(row));
    }
  }
  return pairs;
}

/** Pairs as many as can be: rows typed on the 1st and the 3rd that post on the 3rd and the 5th. */
function pairInOrder(rows: FileRow[], candidates: Candidate[]): Pairs {
  const pairs: Pairs = new Map();
  const stack = [...candidates].sort(byDay).reverse();
  for (const row of rows) {
    const daysAfterNext = () => dayNumber(row.day) - dayNumber(stack.at(-1)?.day ?? '');
    while (daysAfterNext() > MOST_DAYS_APART) stack.pop();
    const twin = daysAfterNext() >= -MOST_DAYS_APART ? stack.pop() : undefined;
    if (twin) pairs.set(row, twin);
  }
  return pairs;
}

/** Such as a daily fare. */
const recursWithinDays = (rows: FileRow[]) =>
  rows.some(({ day }, at) => {
    const gap = dayNumber(day) - dayNumber(rows[at - 1]?.day ?? '');
    return gap > 0 && gap <= MOST_DAYS_APART;
  });

/** Without those that the file need not hold, if their merchant charges this amount every few days. */
async function withoutRegulars(all: Candidate[], isExpected: IsExpected): Promise<Candidate[]> {
  if (all.every(isExpected)) return all;
  const visit = ({ day, description }: FileRow, shift = 0) =>
    [dayNumber(day) + shift, ...namingWords(description)].join();
  const visits = await grouped(all, visit);
  const isRegular = (row: FileRow) =>
    DAY_SHIFTS.some((shift) => shift !== 0 && visits.has(visit(row, shift)));
  return (await grouped(all, (candidate) => isExpected(candidate) || !isRegular(candidate))).get(true) ?? [];
}

/** For the rows and candidates of one amount. */
async function pairAcrossLayouts(rows: FileRow[], all: Candidate[], isExpected: IsExpected) {
  // The last fare of one month's CSV is not the first fare of the next month's OFX.
  const candidates = recursWithinDays(rows) ? all.filter(isExpected) : await withoutRegulars(all, isExpected);
  const nearest = await pairNearest(rows, candidates, isExpected);
  if (nearest.size === Math.min(rows.length, candidates.length)) return nearest;
  const paired = new Set(nearest.values());
  const inOrder = pairInOrder(
    rows,
    candidates.filter((candidate) => paired.has(candidate) || isExpected(candidate)),
  );
  return inOrder.size > nearest.size ? inOrder : nearest;
}

/**
 * Pairs a file's rows, oldest first, one for one with the account's. `seen` are those that this layout has shown before,
 * and `replacing` those that take the place of a typed row or of another layout's.
 */
export async function matchRows(rows: FileRow[], heldRows: HeldRow[], layout: string) {
  const sameLayout: Candidate[] = [];
  const others: Candidate[] = [];
  await inTurns(heldRows, (held) => {
    const own = held.sightings?.find((sighting) => sighting.layout === layout);
    if (own) sameLayout.push({ ...own, held });
    else others.push({ ...lastSighting(held), held });
  });
  const seen = await pairSameLayout(rows, sameLayout);

  const [from = '', to = ''] = [rows[0]?.day, rows.at(-1)?.day];
  const isExpected = ({ layout, day }: Candidate) => layout === TYPED || (day >= from && day <= to);
  const othersByAmount = await grouped(others, ({ amount }) => amount);
  const open = rows.filter((row) => othersByAmount.has(row.amount) && !seen.has(row));
  const replacing: Pairs = new Map();
  await inTurns(await grouped(open, ({ amount }) => amount), async ([amount, group]) => {
    const pairs = await pairAcrossLayouts(group, othersByAmount.get(amount) ?? [], isExpected);
    for (const [row, twin] of pairs) replacing.set(row, twin);
  });
  return { seen, replacing };
}
