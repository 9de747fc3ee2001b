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

/** This many letters in a row seldom occur by chance, wherever they start or end. */
const TELLING_LENGTH = 6;

/** A short number lies inside nearly every long reference, so it must stand alone or near a number's start. */
export const isShortNumber = (text: string): boolean => /^\d{1,3}$/.test(text);

/**
 * A word is found anywhere as it was typed. With other marks a short one must start a word, so `at&t` is not in SEATTLE.
 * Across spaces it must also end one, so `rent` is not in STORE NTH.
 */
function spellings(text: string, isAmount: boolean): string {
  if (isShortNumber(text)) return text.length < 3 ? `(?<![0-9])${text}(?![0-9])` : `(?<![0-9]{4})${text}`;
  const letters = Array.from(text.replace(ANY_MARKS, ''), escaped);
  if (isAmount || letters.length < 2) return escaped(text);
  const inWord = `[^${MARKS} \\t\\n\u00a0]`;
  const [start, end] = [`(?<!${inWord})`, `(?!${inWord})`];
  const acrossMarks = letters.join(`[${MARKS}]*`);
  const acrossSpaces = start + letters.join(`[${MARKS} ]*`);
  const forms =
    letters.length < TELLING_LENGTH ? [start + acrossMarks, acrossSpaces + end] : [acrossMarks, acrossSpaces];
  return [escaped(text), ...forms].join('|');
}

const bare = (typed: string) => typed.replace(OUTER_MARKS, '');

function searchWord(typed: string): SearchWord {
  const text = bare(typed).replace(/^(?:www\.)?([a-z-]{3,})\.com$/, '$1') || typed;
  const amounts = amountsMeant(typed) ?? amountsMeant(text);
  return { text, amounts, pattern: new RegExp(spellings(text, amounts !== undefined)) };
}

/** A comma parts words but not digits, and `&` parts words but not initials. */
const BETWEEN_WORDS = /\s+|(?<=[,;*])(?=\D)|(?<=\D[,;])|(?<=[a-z]{3})[&+](?=[a-z]{3})/;

/** "and" and lone marks are left out, unless the query has nothing else. */
export function searchWords(query: string): SearchWord[] {
  const folded = foldForSearch(query).replace(/(\$)\s+(?=\d)|(\d)\s*(?:dollars?|bucks|usd)\b/g, '$1$2');
  const typed = [...new Set(folded.split(BETWEEN_WORDS))].filter(Boolean);
  const telling = typed.filter((word) => !['', 'and'].includes(bare(word)));
  return (telling.length > 0 ? telling : typed).map(searchWord);
}

export interface Searchable {
  description: string;
  merchant?: string;
  note: string | null;
  receiptText?: string | null;
  amount: string;
  tags: readonly { name: string }[];
}

/** Every word must occur in the description, the merchant, the note, a receipt or a tag name, or mean the amount. */
export function matchesSearch(row: Searchable, words: readonly SearchWord[]): boolean {
  if (words.length === 0) return true;
  const text = foldForSearch(
    [row.description, row.merchant, row.note, row.receiptText, ...row.tags.map((tag) => tag.name)].join('\n'),
  );
  const size = () => magnitude(toCents(row.amount));
  return words.every(
    ({ pattern, amounts }) => pattern.test(text) || (amounts && size() >= amounts[0] && size() <= amounts[1]),
  );
}
