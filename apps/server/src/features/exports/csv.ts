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

/** A spreadsheet runs a cell that starts like a formula, quoted or not. An apostrophe makes it text. */
const asText = (text: string | null) =>
  text && /^[\t\r]|^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;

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
