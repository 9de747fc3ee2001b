import { countGraphemes } from 'unicode-segmenter/grapheme';
import { refusal, type Refusal } from './refusal';

/** Room for the longest emoji sequences, while a pile of combining marks is still refused. */
const CODE_UNITS_PER_CHARACTER = 16;

/** Counts as a person does: an emoji or an accented letter is one character. */
export const countCharacters = (text: string): number => countGraphemes(text);

export function fitsLength(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= limit * CODE_UNITS_PER_CHARACTER && countCharacters(text) <= limit;
}

/** False for a NUL or half a surrogate pair, which the database cannot hold. */
export const isStorable = (text: string): boolean => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Trims, and collapses inner white space. */
export const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Two names are the same when their keys are: case is ignored and accents count. SQL twin: `name_key`. */
export const nameKey = (name: string): string =>
  tidy(name).normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFKC');

/** Checks a required one-line text, as it will be after `tidy`. */
export function checkLine(
  text: string,
  rule: { field: string; label: string; limit: number },
): Refusal | undefined {
  const line = tidy(text);
  if (line === '') return refusal(`${rule.field}_missing`, `${rule.label} is required`, rule.field);
  if (fitsLength(line, rule.limit)) return undefined;
  return refusal(
    `${rule.field}_too_long`,
    `${rule.label} can have at most ${rule.limit} characters`,
    rule.field,
  );
}
