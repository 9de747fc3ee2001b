import { foldCharacters, foldForSearch, type SearchWord } from '@bank/contract/search';
import { tidy } from '@bank/contract/text';

/** How many characters of a note show before its first match. */
const LEAD_IN = 14;

export interface Piece {
  text: string;
  matched: boolean;
}

export function holdsAnyWord(text: string, words: readonly SearchWord[]): boolean {
  if (words.length === 0) return false;
  const folded = foldForSearch(text);
  return words.some(({ pattern }) => pattern.test(folded));
}

/** Folding changes lengths (ß, accents), so matches are found in folded text and traced back by character. */
function markCharacters(text: string, words: readonly SearchWord[]): Piece[] {
  const characters = foldCharacters(text).map((character) => ({ ...character, matched: false }));
  const sources = characters.flatMap((character) => Array<Piece>(character.folded.length).fill(character));
  const folded = characters.map((character) => character.folded).join('');
  for (const { pattern } of words) {
    // Looking ahead finds matches that overlap.
    for (const { index, 1: match = '' } of folded.matchAll(new RegExp(`(?=(${pattern.source}))`, 'g'))) {
      for (const character of sources.slice(index, index + match.length)) character.matched = true;
    }
  }
  return characters;
}

function joinRuns(characters: Piece[]): Piece[] {
  const pieces: Piece[] = [];
  for (const { text, matched } of characters) {
    const last = pieces.at(-1);
    if (last?.matched === matched) last.text += text;
    else pieces.push({ text, matched });
  }
  return pieces;
}

/** The whole text, cut where matches start and end. */
export const markMatches = (text: string, words: readonly SearchWord[]): Piece[] =>
  holdsAnyWord(text, words) ? joinRuns(markCharacters(text, words)) : [{ text, matched: false }];

/** The note on one line, from just before its first match. Undefined when no word is in it. */
export function noteExcerpt(note: string, words: readonly SearchWord[]): Piece[] | undefined {
  if (!holdsAnyWord(note, words)) return undefined;
  const characters = markCharacters(tidy(note), words);
  const first = characters.findIndex(({ matched }) => matched);
  if (first <= LEAD_IN) return joinRuns(characters);
  const space = characters.findIndex(({ text }, at) => at >= first - LEAD_IN && at < first && text === ' ');
  const start = space >= 0 ? space + 1 : first - LEAD_IN;
  return joinRuns([{ text: '…', matched: false }, ...characters.slice(start)]);
}
