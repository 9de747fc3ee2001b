import { tidy } from '@bank/contract/text';
import { MAX_DESCRIPTION_LENGTH } from '@bank/contract/transactions';
import { BadLine, isGarbled } from '../../../core/reading/text';

const LONGEST_TEXT = 500;

const SAYS_NOTHING = /^(no description|download from \S+)?$/i;

const BANKING_WORDS =
  /\b(ach|atm|card|check|credit|debit|deposit|draft|electronic|external|of|payment|point|pos|purchase|sale|share|transaction|visa|withdrawal)\b/gi;

/** False for such as `Withdrawal POS #4411`, which names nobody. */
const namesSomeone = (text: string) => /\p{L}/u.test(text.replace(BANKING_WORDS, ''));

/** In lower case, the words that could tell one merchant from another. */
export const namingWords = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(BANKING_WORDS, '')
    .match(/\p{L}{3,}/gu) ?? [];

/** Cut short first, since the time to normalize accents grows with the square of their number. */
export const cleanText = (text: string): string =>
  tidy(text.slice(0, LONGEST_TEXT).replace(/[\p{Cc}\p{Cs}]/gu, ' ')).normalize();

const ESCAPES: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
};

/** Some banks escape for HTML even in a CSV. Our own export puts an apostrophe before what a spreadsheet would rewrite. */
const unwrapped = (text: string) =>
  cleanText(text)
    .replace(/&#?\w+;/g, (escape) => ESCAPES[escape] ?? escape)
    .replace(/^"(.*)"$/, '$1')
    .replace(/^'(?=[-=+@\d])/, '');

/** Two texts as one, without repeating what the second already says. */
export const joined = (first: string, second: string): string =>
  second.includes(first) ? second : `${first} ${second}`;

/**
 * The first of a row's texts, with the next added if it names nobody, or else its kind. It depends on that row alone, so that the row reads
 * the same in every download.
 */
export function describe(line: number, texts: string[], { kind = '', checkNumber = '' }): string {
  const given = texts.map(unwrapped).filter((text) => !SAYS_NOTHING.test(text));
  const [first = cleanText(kind) || 'No description', ...others] = given;
  const number =
    /^(check|draft)$/i.test(first) && /^\d*[1-9]\d*$/.test(checkNumber) ? checkNumber : undefined;
  const more = number ?? (others.length > 0 && !namesSomeone(first) ? others.find(namesSomeone) : undefined);
  const whole = more ? joined(first, more) : first;
  const description =
    whole.length > MAX_DESCRIPTION_LENGTH ? cleanText(whole.slice(0, MAX_DESCRIPTION_LENGTH)) : whole;
  if (!isGarbled(description)) return description;
  throw new BadLine(
    line,
    `“${description}” is not UTF-8 text. Download OFX or QFX instead, or save the file as CSV UTF-8`,
  );
}
