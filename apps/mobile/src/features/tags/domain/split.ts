import {
  cents,
  magnitude,
  parseTypedAmount,
  sum,
  toCents,
  toDecimal,
  type Cents,
} from '@bank/contract/money';
import { checkPart, checkPartsFit, isSplit, untaggedRest } from '@bank/contract/parts';
import type { Refusal } from '@bank/contract/refusal';
import type { TagLabel, Transaction } from '@bank/contract/wire/transactions';

export type Unit = 'amount' | 'percent';

/** A percentage is read like an amount, in hundredths. */
const WHOLE_PERCENT = 10_000;

/** A tag that the bank has not created yet has no id. */
export type ChosenTag = Pick<TagLabel, 'name' | 'color'> & { id?: string };

export interface Line {
  tag: ChosenTag;
  /** Empty for the whole transaction. */
  text: string;
  unit: Unit;
  /** True until the user decides on it. Such a line may be given the rest. */
  open: boolean;
}

export interface Share {
  tag: ChosenTag;
  /** What its field shows. */
  text: string;
  /** Undefined for the whole transaction. */
  part?: Cents;
  takesRest: boolean;
  refusal?: Refusal;
}

export const percentOf = (part: Cents, whole: Cents): number =>
  Math.round((WHOLE_PERCENT * part) / whole) / 100;

export const sizeOf = ({ amount }: Pick<Transaction, 'amount'>): Cents => magnitude(toCents(amount));

export const newLine = (tag: ChosenTag): Line => ({ tag, text: '', unit: 'amount', open: true });

/** In an earlier split, a tag left whole and a rest left untagged were the user's choices. */
export const linesOf = (row: Pick<Transaction, 'amount' | 'tags'>): Line[] =>
  row.tags.map(({ amount, ...tag }) => ({
    ...newLine(tag),
    text: amount ?? '',
    open: amount
      ? untaggedRest({ ...row, tags: row.tags.filter((other) => other.amount) }) === 0
      : !isSplit(row),
  }));

export function evenLines(lines: Line[], whole: Cents): Line[] {
  const upTo = (count: number) => Math.ceil((whole * count) / lines.length);
  return lines.map(({ tag }, index) => ({
    ...newLine(tag),
    text: toDecimal(cents(upTo(index + 1) - upTo(index))),
  }));
}

/** The only open line that is empty, or else the last open one, once another line has a part. */
function lineTakingRest(lines: Line[]): Line | undefined {
  const open = lines.filter((line) => line.open);
  const empty = open.filter(({ text }) => text === '');
  const line = empty.length > 1 ? undefined : (empty[0] ?? open.at(-1));
  return lines.some((other) => other !== line && other.text.trim() !== '') ? line : undefined;
}

/** Percentages are rounded as a running total, so that 50 and 50 of an odd amount make exactly the whole. */
function readLines(lines: Line[], whole: Cents): Map<Line, Pick<Share, 'part' | 'refusal'>> {
  const read = new Map<Line, Pick<Share, 'part' | 'refusal'>>();
  const upTo = (percent: number) => Math.round(whole * (percent / WHOLE_PERCENT));
  let percentSoFar = 0;
  for (const line of lines.filter(({ text }) => text.trim() !== '')) {
    const inPercent = line.unit === 'percent' || line.text.includes('%');
    const { amount, refusal } = parseTypedAmount(line.text.replace('%', ''));
    if (refusal) read.set(line, { refusal });
    else if (amount <= 0) read.set(line, { refusal: checkPart(amount) });
    else if (!inPercent) read.set(line, { part: amount });
    else if (amount > WHOLE_PERCENT)
      read.set(line, { refusal: { code: 'percent_too_large', message: 'Enter at most 100%' } });
    else {
      const part = cents(upTo(percentSoFar + amount) - upTo(percentSoFar));
      percentSoFar += amount;
      read.set(line, { part, refusal: checkPart(part) });
    }
  }
  return read;
}

/** What the lines come to, with their fields written in one unit. Changing the unit moves no cent. */
export function workOutSplit(lines: Line[], whole: Cents, unit: Unit) {
  const filled = lineTakingRest(lines);
  const read = readLines(
    lines.filter((line) => line !== filled),
    whole,
  );
  const typedParts = [...read.values()].flatMap(({ part }) => part ?? []);
  const rest = cents(Math.max(0, whole - sum(typedParts)));
  if (filled && rest > 0) read.set(filled, { part: rest });
  // A part that has been squeezed out must not turn into the whole.
  else if (filled?.text) read.set(filled, { part: rest, refusal: checkPart(rest) });

  const written = (part: Cents) => (unit === 'amount' ? toDecimal(part) : String(percentOf(part, whole)));
  const shares = lines.map((line): Share => {
    const { part, refusal } = read.get(line) ?? {};
    const takesRest = line === filled && part !== undefined;
    const asTyped = part === undefined || (line.unit === unit && !takesRest);
    return { tag: line.tag, part, refusal, takesRest, text: asTyped ? line.text : written(part) };
  });
  const leavesRest = shares.every(({ text, takesRest }) => text.trim() !== '' && !takesRest);
  return { shares, untagged: leavesRest ? rest : cents(0), refusal: checkPartsFit(whole, typedParts) };
}
