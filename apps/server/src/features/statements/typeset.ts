import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { dejaVu, isPlain, type Weight } from './faces';
import { fontChooser } from './fonts';

/** Text that is drawn in one go. */
export interface Run {
  text: string;
  font: Font;
}

/** From the left. */
export type Line = Run[];

export interface Column {
  weight: Weight;
  width: number;
  widthOf: (run: Run) => number;
}

interface Grapheme extends Run {
  /** Counts graphemes, from the start of the paragraph. */
  index: number;
  /** The depth of changes in direction. An odd one reads from right to left. */
  level: number;
}

const bidi = bidiFactory();

const RIGHT_TO_LEFT_SCRIPT = /^[\p{scx=Arabic}\p{scx=Hebrew}]/u;
/** The bold and script alphabets of mathematics, which people paste as decoration. */
const STYLED_LETTERS = /[\u{1d400}-\u{1d7ff}]/gu;
/** The scripts of South and Southeast Asia, and emoji, whose glyphs are merged or reordered. */
const RESHAPED = /[\u0900-\u0eff\u1780-\u17ff\p{Emoji_Presentation}\p{Extended_Pictographic}]|\u20e3/u;
const INVISIBLE = /^[\p{Cc}\p{Default_Ignorable_Code_Point}]+$/u;

const readsLeftward = ({ level }: Grapheme) => level % 2 === 1;

/** One UTF-16 unit with the grapheme's direction, since bidi-js reads no further than those. */
function directionMark(grapheme: string): string {
  const [first = ''] = grapheme;
  if (first.length === 1) return first;
  return /\p{L}/u.test(first) ? 'a' : '*';
}

/** The font turns a run round by its script, so what reads against its script, as Arabic digits do, stays single. */
const followsScript = (grapheme: Grapheme) =>
  readsLeftward(grapheme) === RIGHT_TO_LEFT_SCRIPT.test(grapheme.text);

/** Joins graphemes, given from the left, into runs whose own text is in reading order. */
function runsOf(graphemes: Grapheme[]): Run[] {
  const runs: Run[] = [];
  let previous: Grapheme | undefined;
  for (const grapheme of graphemes) {
    const { font, text, level } = grapheme;
    if (INVISIBLE.test(text)) continue;
    const run = runs.at(-1);
    const continues = previous?.font === font && previous.level === level && followsScript(previous);
    if (run && continues && followsScript(grapheme))
      run.text = readsLeftward(grapheme) ? text + run.text : run.text + text;
    else runs.push({ font, text: (readsLeftward(grapheme) && bidi.getMirroredCharacter(text)) || text });
    previous = grapheme;
  }
  return runs;
}

/** The stretches between the places where a line may break. */
function unbreakable(paragraph: string, graphemes: Grapheme[]): Grapheme[][] {
  const breaks = new Set(Array.from(new LineBreaker(paragraph), ({ position }) => position));
  const words: Grapheme[][] = [];
  let offset = 0;
  for (const grapheme of graphemes) {
    if (offset === 0 || breaks.has(offset)) words.push([]);
    words.at(-1)?.push(grapheme);
    offset += grapheme.text.length;
  }
  return words;
}

function wrap(words: Grapheme[][], { width, widthOf }: Column): Grapheme[][] {
  const measure = (word: Grapheme[]) =>
    runsOf(word[0] && readsLeftward(word[0]) ? [...word].reverse() : word).reduce(
      (total, run) => total + widthOf(run),
      0,
    );
  const lines: Grapheme[][] = [];
  let room = -Infinity;
  for (const word of words) {
    for (const part of measure(word) > width ? word.map((grapheme) => [grapheme]) : [word]) {
      const needed = measure(part);
      if (needed > room) {
        lines.push([]);
        room = width;
      }
      lines.at(-1)?.push(...part);
      room -= needed;
    }
  }
  return lines;
}

/** Breaks one paragraph in any script into lines that fit the column. */
export function typeset(given: string, column: Column): Line[] {
  const plain = { text: given, font: dejaVu(column.weight) };
  if (isPlain(given) && column.widthOf(plain) <= column.width) return [[plain]];

  const paragraph = given.normalize('NFC').replace(STYLED_LETTERS, (letter) => letter.normalize('NFKC'));
  const texts = [...splitGraphemes(paragraph)];
  const marks = texts.map(directionMark).join('');
  const directions = bidi.getEmbeddingLevels(marks);
  const fontOf = fontChooser(paragraph, column.weight);
  const graphemes = texts.map((text, index) => {
    return { text, index, font: fontOf(text), level: directions.levels[index] ?? 0 };
  });
  return wrap(unbreakable(paragraph, graphemes), column).map((line) => {
    if (line.at(-1)?.text === ' ') line.pop();
    const start = line[0]?.index ?? 0;
    const turns = bidi.getReorderSegments(marks, directions, start, start + line.length - 1);
    for (const [from = 0, to = 0] of turns)
      line.splice(from - start, 0, ...line.splice(from - start, to - from + 1).reverse());
    return runsOf(line);
  });
}

/** What to copy and search for a left-to-right line whose glyphs do not spell it. */
export function textToCopy(line: Line): string | undefined {
  const texts = line.map(({ text }) => text);
  if (texts.some((text) => RIGHT_TO_LEFT_SCRIPT.test(text))) return undefined;
  return texts.some((text) => RESHAPED.test(text)) ? texts.join('') : undefined;
}
