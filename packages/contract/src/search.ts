import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cents, magnitude, parseTypedAmount, toCents, type Cents } from './money';

export const MAX_QUERY_LENGTH = 200;

const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ς: 'σ',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
};

/** Drops case, accents and curly quotes. SQL twin: `search_fold`. */
export const foldForSearch = (text: string): string =>
  !/[\u0080-\uffff]/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/[‘’“”ςłøđıß]/g, (character) => PLAIN_FORMS[character] ?? character)
        .normalize('NFC');

/** Each character beside its folded form, for tracing a match back to the text as written. */
export const foldCharacters = (text: string) =>
  Array.from(splitGraphemes(text), (character) => ({ text: character, folded: foldForSearch(character) }));

/** The inside of a character class: punctuation and invisible marks, which people and banks add and drop. */
const MARKS = '!-#&-/:-@\\[\\]^`{-~¡«´»¿·®™ʼ、。\u00ad\u200b-\u2027\u2032-\u2037\u2060';
const ANY_MARKS = new RegExp(`[${MARKS}]+`, 'g');
const OUTER_MARKS = new RegExp(`^[${MARKS}]+|[${MARKS}]+$`, 'g');

export interface SearchWord {
  /** Folded, and without the marks around it. */
  text: string;
  /** Finds the word in folded text. PostgreSQL runs the same source. */
  pattern: RegExp;
  /** Set when the word also reads as an amount: the least and the most that it may mean, without a sign. */
  amounts: [Cents, Cents] | undefined;
}

const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** `84` means 84.00 to 84.99, and `84.3` means 84.30 to 84.39. */
function amountsMeant(typed: string): SearchWord['amounts'] {
  const { amount } = parseTypedAmount(typed);
  if (amount === undefined) return undefined;
  const decimals = /[.,](\d{1,2})\D*$/.exec(typed)?.[1]?.length ?? 0;
  return [magnitude(amount), cents(magnitude(amount) + 10 ** (2 - decimals) - 1)];
}

/**
 * A word is found anywhere as it was typed. With other marks it must start a word, so `at&t` is not in SEATTLE. Across
 * spaces it must be whole words, so `rent` is not in STORE NTH.
 */
function spellings(text: string, isAmount: boolean): string {
  // One or two digits lie inside nearly every reference number.
  if (/^\d\d?$/.test(text)) return `(?<![0-9])${text}(?![0-9])`;
  const letters = Array.from(text.replace(ANY_MARKS, ''), escaped);
  if (isAmount || letters.length < 2) return escaped(text);
  const inWord = `[^${MARKS} \\t\\n\u00a0]`;
  const wholeWords = `${letters.join(`[${MARKS} ]*`)}(?!${inWord})`;
  return `${escaped(text)}|(?<!${inWord})(?:${letters.join(`[${MARKS}]*`)}|${wholeWords})`;
}

const bare = (typed: string) => typed.replace(OUTER_MARKS, '');

function searchWord(typed: string): SearchWord {
  const text = bare(typed) || typed;
  const amounts = amountsMeant(typed) ?? amountsMeant(text);
  return { text, amounts, pattern: new RegExp(spellings(text, amounts !== undefined)) };
}

/** "and" and lone marks are left out, unless the query has nothing else. A comma parts words, but not digits. */
export function searchWords(query: string): SearchWord[] {
  const typed = [...new Set(foldForSearch(query).split(/\s+|(?<=[,;*])(?=\D)/))].filter(Boolean);
  const telling = typed.filter((word) => !['', 'and'].includes(bare(word)));
  return (telling.length > 0 ? telling : typed).map(searchWord);
}

export interface Searchable {
  description: string;
  note: string | null;
  receiptText?: string | null;
  amount: string;
  tags: readonly { name: string }[];
}

/** Every word must occur in the description, the note, a receipt or a tag name, or mean the amount. */
export function matchesSearch(row: Searchable, words: readonly SearchWord[]): boolean {
  if (words.length === 0) return true;
  const text = foldForSearch(
    [row.description, row.note, row.receiptText, ...row.tags.map((tag) => tag.name)].join('\n'),
  );
  const size = magnitude(toCents(row.amount));
  return words.every(
    ({ pattern, amounts }) => pattern.test(text) || (amounts && size >= amounts[0] && size <= amounts[1]),
  );
}
