import { Readable } from 'node:stream';
import { writeXlsxStream } from 'hucre/xlsx';
import type { ExportedRow } from './batches';
import { exportColumns, type CellKind } from './columns';

/** Apple's previews have shown text only from the workbook's shared table, which has to be held in memory. */
const MOST_ROWS_WITH_SHARED_TEXT = 10_000;

const CELLS: Record<CellKind, { value: (text: string) => string | number | Date; numFmt?: string }> = {
  day: { value: (day) => new Date(day), numFmt: 'yyyy-mm-dd' },
  money: { value: Number, numFmt: '#,##0.00' },
  count: { value: Number },
  // A spreadsheet reads `_x0041_` as the code of a letter.
  text: { value: (text) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') },
};

export function xlsxStream(slices: AsyncIterable<ExportedRow[]>, rowCount: number): Readable {
  const columns = exportColumns();
  async function* records() {
    for await (const rows of slices) {
      for (const row of rows) {
        yield columns.map(({ kind, of }) => {
          const text = of(row);
          return text === null ? null : CELLS[kind].value(text);
        });
      }
    }
  }
  const workbook = writeXlsxStream(records(), {
    name: 'Transactions',
    columns: columns.map(({ heading, kind, width }) => ({
      header: heading,
      width,
      numFmt: CELLS[kind].numFmt,
    })),
    freezePane: { rows: 1 },
    inlineStrings: rowCount > MOST_ROWS_WITH_SHARED_TEXT,
  });
  return Readable.from(workbook, { objectMode: false });
}
