import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const WEIGHTS = { regular: 400, bold: 700 };
export type Weight = keyof typeof WEIGHTS;

/** A parsed file takes megabytes, and Chinese, Japanese and Korean come in hundreds. */
const MAX_OPEN_FILES = 48;

const load = createRequire(import.meta.url);

const open = (path: string) => create(readFileSync(load.resolve(path))) as Font;

/** Keeps what `make` gave for the keys that were used last. */
function remembered<Key, Value>(make: (key: Key) => Value, limit = Infinity): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.delete(key);
    made.set(key, value);
    if (made.size > limit) made.delete(made.keys().next().value as Key);
    return value;
  };
}

/** Whether the text is all whole Latin letters and common signs: one glyph each, left to right, in DejaVu. */
export const isPlain = (text: string): boolean => /^[ -~¡-¬®-ſ–—‘’“”•]*$/.test(text);

/** Shaping costs more than all the rest of a statement, and plain text needs none. */
function withPlainShortcut(font: Font): Font {
  const shape = font.layout.bind(font);
  const layout = (text: string) => {
    if (!isPlain(text)) return shape(text);
    const glyphs = font.glyphsForString(text);
    const positions = glyphs.map(({ advanceWidth }) => ({ xAdvance: advanceWidth, xOffset: 0, yOffset: 0 }));
    return {
      glyphs,
      positions,
      // pdfkit scales the positions in place before it asks.
      get advanceWidth() {
        return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
      },
    };
  };
  return Object.defineProperty(font, 'layout', { value: layout });
}

/** Latin, Greek, Cyrillic, Armenian, Georgian, Hebrew, Arabic and Lao. */
export const dejaVu = remembered((weight: Weight) =>
  withPlainShortcut(open(`dejavu-fonts-ttf/ttf/DejaVuSansCondensed${weight === 'bold' ? '-Bold' : ''}.ttf`)),
);

const openNoto = remembered((key: string) => {
  const [family, name, weight] = key.split(' ') as [string, string, Weight];
  const variable = open(`@fontsource-variable/${family}/files/${name}-wght-normal.woff2`);
  // pdfkit would take fonts of one name for the same font.
  const postscriptName = { value: `${name}-${weight}` };
  return Object.defineProperty(
    variable.getVariation({ wght: WEIGHTS[weight] }),
    'postscriptName',
    postscriptName,
  );
}, MAX_OPEN_FILES);

/** The files that a Noto family is cut into, each with the characters that it may hold. */
export const notoSlices = remembered((family: string) => {
  const ranges = load(`@fontsource-variable/${family}/unicode.json`) as Record<string, string>;
  const slices = Object.entries(ranges).map(([key, range]) => ({
    holds: new RegExp(`^[${range.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}')}]`, 'u'),
    file: (weight: Weight) => openNoto(`${family} ${family}-${key.replace(/[[\]]/g, '')} ${weight}`),
  }));
  // As in a style sheet, the last that holds a character wins.
  return slices.reverse();
});
