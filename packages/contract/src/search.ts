import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { magnitude, parseTypedAmount, toCents, type Cents } from './money';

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
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’“”ςłøđıß]/g, (character) => PLAIN_FORMS[character] ?? character)
    .normalize('NFC');

/** Each character beside its folded form, for tracing a match back to the text as written. */
export const foldCharacters = (text: string) =>
  Array.from(splitGraphemes(text), (character) => ({ text: character, folded: foldForSearch(character) }));

export interface SearchWord {
  text: string;
  /** Set when the word also reads as an amount; the sign is ignored. */
  amount: Cents | undefined;
}

export function searchWords(query: string): SearchWord[] {
  return [...new Set(foldForSearch(query).split(/\s+/).filter(Boolean))].map((text) => {
    const { amount } = parseTypedAmount(text);
    return { text, amount: amount === undefined ? undefined : magnitude(amount) };
  });
}

export interface Searchable {
  description: string;
  note: string | null;
  amount: string;
  tags: readonly { name: string }[];
}

/** Every word must occur in the description, the note or a tag name, or equal the amount. */
export function matchesSearch(row: Searchable, words: readonly SearchWord[]): boolean {
  if (words.length === 0) return true;
  const text = foldForSearch(
    [row.description, row.note ?? '', ...row.tags.map((tag) => tag.name)].join('\n'),
  );
  return words.every((word) => text.includes(word.text) || word.amount === magnitude(toCents(row.amount)));
}
