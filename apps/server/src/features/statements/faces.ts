import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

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

/** Whether the text is all whole Latin letters and common signs: left to right, and in DejaVu. */
export const isPlain = (text: string): boolean => /^[ -~¡-¬®-ſ–—‘’“”•]*$/.test(text);

/** Latin, Greek, Cyrillic, Armenian, Georgian, Hebrew, Arabic and Lao. */
export const dejaVu = remembered((weight: Weight) =>
  open(`dejavu-fonts-ttf/ttf/DejaVuSansCondensed${weight === 'bold' ? '-Bold' : ''}.ttf`),
);

/** Only in the regular weight, since pdfkit takes two weights of one file for the same font. */
const openNoto = remembered((path: string) => open(path).getVariation({ wght: 400 }), MAX_OPEN_FILES);

/** The files that a Noto family is cut into, each with the characters that it may hold. */
export const notoSlices = remembered((family: string) => {
  const folder = `@fontsource-variable/${family}`;
  const ranges = load(`${folder}/unicode.json`) as Record<string, string>;
  const slices = Object.entries(ranges).map(([key, range]) => ({
    holds: new RegExp(`^[${range.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}')}]`, 'u'),
    file: () => openNoto(`${folder}/files/${family}-${key.replace(/[[\]]/g, '')}-wght-normal.woff2`),
  }));
  // As in a style sheet, the last that holds a character wins.
  return slices.reverse();
});
