import type { Font } from 'fontkit';
import { dejaVu, notoSlices, type Weight } from './faces';

const EMOJI = 'noto-emoji';

/** For what DejaVu lacks. Each is a package of @fontsource-variable. */
const FALLBACKS = [
  ...'arabic devanagari bengali gujarati gurmukhi tamil telugu thai khmer ethiopic sc tc jp kr'
    .split(' ')
    .map((script) => `noto-sans-${script}`),
  EMOJI,
];

const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

function covers(font: Font, text: string): boolean {
  const visible = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return Array.from(visible).every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Families that come before DejaVu in this text, and the graphemes that they do so for. */
function firstChoices(text: string, base: Font): [family: string, graphemes: RegExp][] {
  const choices: [string, RegExp][] = [[EMOJI, /\p{Emoji_Presentation}|\ufe0f|\u20e3/u]];
  // Japanese draws many Chinese characters in its own way.
  if (KANA.test(text)) choices.push(['noto-sans-jp', /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u]);
  // Letters join only within one font, and DejaVu lacks some of Urdu's.
  if (!covers(base, text.replace(/\P{sc=Arabic}/gu, '')))
    choices.push(['noto-sans-arabic', /\p{scx=Arabic}/u]);
  return choices;
}

/** Gives the font for each grapheme of a text. A file is opened only if it may hold the grapheme. */
export function fontChooser(text: string, weight: Weight): (grapheme: string) => Font {
  const base = dejaVu(weight);
  const choices = firstChoices(text, base);

  function* within(families: string[], grapheme: string) {
    for (const family of families)
      for (const { holds, file } of notoSlices(family)) if (holds.test(grapheme)) yield file();
  }

  function* candidates(grapheme: string) {
    const first = choices.filter(([, graphemes]) => graphemes.test(grapheme)).map(([family]) => family);
    yield* within(first, grapheme);
    yield base;
    yield* within(FALLBACKS, grapheme);
  }

  return (grapheme) => {
    const [withoutMarks = ''] = grapheme;
    for (const wanted of [grapheme, withoutMarks])
      for (const font of candidates(grapheme)) if (covers(font, wanted)) return font;
    return base;
  };
}
