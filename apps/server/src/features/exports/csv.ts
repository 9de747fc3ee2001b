import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { ExportedRow } from './batches';
import { exportColumns, type Column } from './columns';

const CHUNK_LENGTH = 32_000;

// Where the list separator is a semicolon, a spreadsheet would split an unquoted field at one.
const FORMAT = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const MONTH =
  /(?<![a-z])(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)(?![a-z])/i;
/** The letters of `9:30 pm`, `1e5` and `2026-03-01T09:30`. */
const UNIT = /(?<=\d\s?)[ap]m?$|(?<=^[\d.,]+)e(?=[-+]?\d+$)|(?<=\d)t(?=\d+:)/i;

/** Such as `007`, `1/2`, `Mar 1` or a long reference. A short whole number would look the same, so it is none. */
function readsAsValue(text: string): boolean {
  if (!/\d/.test(text)) return /^(true|false)$/i.test(text);
  if (/^[1-9]\d{0,10}$/.test(text)) return false;
  return /^[\d\s.,:/()%+\p{Sc}-]+$/u.test(text.trim().replace(MONTH, '').replace(UNIT, ''));
}

/** Quoted or not, a spreadsheet runs what starts like a formula and rewrites what reads as a value. An apostrophe makes it text. */
const asText = (text: string | null) =>
  text && (FORMULA.test(text) || readsAsValue(text)) ? `'${text}` : text;

async function* chunks(slices: AsyncIterable<ExportedRow[]>, columns: Column[]): AsyncGenerator<Buffer> {
  const record = (row: ExportedRow) =>
    columns.map(({ kind, of }) => (kind === 'text' ? asText(of(row)) : of(row)));
  // Without the byte order mark, Excel reads the file in the system's old code page.
  let text = stringify([columns.map(({ heading }) => heading)], { ...FORMAT, bom: true });
  for await (const rows of slices) {
    if (text.length > CHUNK_LENGTH) {
      yield Buffer.from(text);
      text = '';
    }
    text += stringify(rows.map(record), FORMAT);
  }
  yield Buffer.from(text);
}

export const csvStream = (slices: AsyncIterable<ExportedRow[]>, columns = exportColumns()): Readable =>
  Readable.from(chunks(slices, columns), { objectMode: false });
