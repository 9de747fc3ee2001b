import { stringify } from 'csv-stringify/sync';
import type { ExportedRow } from './batches';

const HEADER = [
  'Date',
  'Account',
  'Description',
  'Amount',
  'Tags',
  'Note',
  'Status',
  'Transfer',
  'Photos',
  'ID',
];

// Where the list separator is a semicolon, a spreadsheet would split an unquoted field at one.
const FORMAT = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

const MONTH_OR_UNIT =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?|[ap]m?|[et]/gi;

/** Such as `007`, `1/2`, `Mar 1` or a long reference. A short whole number would look the same, so it is none. */
function readsAsValue(text: string): boolean {
  if (/^[1-9]\d{0,10}$/.test(text)) return false;
  const figures = text.replace(MONTH_OR_UNIT, '');
  return /^(true|false)$/i.test(text) || (/\d/.test(figures) && /^[\d\s.,:/()%+\p{Sc}-]+$/u.test(figures));
}

/** Quoted or not, a spreadsheet runs what starts like a formula and rewrites what reads as a value. An apostrophe makes it text. */
const asText = (text: string | null) =>
  text && (FORMULA.test(text) || readsAsValue(text)) ? `'${text}` : text;

/** The CSV in pieces. `photosOf` gives each row's Photos cell. */
export async function* csvChunks(
  batches: AsyncIterable<ExportedRow[]>,
  photosOf: (row: ExportedRow) => string | number = (row) => row.photoPaths?.length ?? 0,
): AsyncGenerator<Buffer> {
  // Without the byte order mark, Excel reads the file in the system's old code page.
  yield Buffer.from(stringify([HEADER], { ...FORMAT, bom: true }));
  for await (const rows of batches) {
    const records = rows.map((row) => [
      row.postedAt,
      asText(row.account),
      asText(row.description),
      row.amount,
      asText(row.tags),
      asText(row.note),
      row.status,
      row.isTransfer ? 'yes' : 'no',
      photosOf(row),
      row.id,
    ]);
    yield Buffer.from(stringify(records, FORMAT));
  }
}
