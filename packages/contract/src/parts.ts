import { cents, formatMoney, magnitude, sum, toCents, type Cents } from './money';
import { refusal, type Refusal } from './refusal';
import type { RowTag, Transaction, TransactionFilter } from './wire/transactions';

export const MAX_PARTS = 50;

type Split = Pick<Transaction, 'amount' | 'tags'>;

/** Undefined for a tag that covers its whole row. */
export const partOf = ({ amount }: Pick<RowTag, 'amount'>): Cents | undefined =>
  amount ? toCents(amount) : undefined;

export const isSplit = ({ tags }: Split): boolean => tags.some(({ amount }) => amount);

/** How much of a row no tag covers, without a sign. */
export function untaggedRest({ amount, tags }: Split): Cents {
  const whole = magnitude(toCents(amount));
  return cents(Math.max(0, whole - sum(tags.map((tag) => partOf(tag) ?? whole))));
}

export function checkPart(part: Cents): Refusal | undefined {
  return part > 0 ? undefined : refusal('part_not_positive', 'A part must be more than 0', 'amount');
}

export function checkPartsFit(amount: Cents, parts: readonly Cents[]): Refusal | undefined {
  const over = cents(sum(parts) - magnitude(amount));
  if (over <= 0) return undefined;
  const message = `The parts add up to ${formatMoney(over)} more than the transaction’s ${formatMoney(magnitude(amount))}`;
  return refusal('parts_too_large', message, 'amount');
}

/** The tag whose parts a filter asks for. */
export const onlyTagOf = ({ tagId = [] }: TransactionFilter): string | undefined =>
  tagId.every((id) => id === tagId[0]) ? tagId[0] : undefined;

/** Untagged spending takes in what splits leave over. */
export const asksForRests = ({ untagged, spending }: TransactionFilter): boolean =>
  untagged === true && spending === true;
