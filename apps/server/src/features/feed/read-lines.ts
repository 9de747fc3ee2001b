import { createReadStream } from 'node:fs';
import { isStorable } from '@bank/contract/text';
import { csvBatches, isBlank, type CsvRecord } from '../../core/reading/csv';
import { BadLine, isGarbled } from '../../core/reading/text';
import { bad, BadCell, snakeCase, type Column, type Columns, type FeedFile } from './columns';

export interface Problem {
  line: number;
  cause: string;
}

interface ReadBatch {
  /** Each is its line number, and then its values in the order of the columns. */
  lines: unknown[][];
  problems: Problem[];
}

type PlacedColumn = Column<unknown> & { name: string; place: number };

interface Header {
  line: number;
  names: string[];
  columns: PlacedColumn[];
  missing: string[];
}

/** A report's title may stand above its header. */
const LAST_HEADER_LINE = 20;
const LONGEST_QUOTE = 40;
/** The last two are how SQL Server's and MySQL's exports write it. */
const NO_VALUE = ['', 'NULL', '\\N'];

/** `Account ID` and `accountId` are both `account_id`. */
const headerKey = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

function asHeader({ line, cells }: CsvRecord, layout: Columns): Header {
  const keys = cells.map(headerKey);
  const columns = Object.entries(layout).map(([name, column]) => {
    return { ...column, name: snakeCase(name), place: keys.indexOf(headerKey(name)) };
  });
  const missing = columns.filter(({ place, isOptional }) => place < 0 && !isOptional).map(({ name }) => name);
  return { line, names: cells, columns, missing };
}

/** The names of the columns that nothing reads. Throws if the header will not do. */
function accept({ line, names, columns, missing }: Header): string[] {
  if (missing.length > 0) throw new BadLine(line, `the header lacks ${missing.join(', ')}`);
  const unread = names.filter(
    (name, place) => name !== '' && !columns.some((column) => column.place === place),
  );
  const twice = unread.find((name) => columns.some((column) => headerKey(column.name) === headerKey(name)));
  if (twice) throw new BadLine(line, `the header has ${twice} twice`);
  return unread;
}

function readCell(cell: string, column: PlacedColumn, file: FeedFile): unknown {
  if (column.isOptional && NO_VALUE.includes(cell)) return null;
  if (cell === '') bad('is empty');
  if (isGarbled(cell) || !isStorable(cell)) bad('is not UTF-8 text. Save the file as UTF-8');
  return column.read(cell, file);
}

function readLine(
  { line, cells }: CsvRecord,
  { names, columns }: Header,
  file: FeedFile,
  into: ReadBatch,
): void {
  if (cells.length > names.length && cells.slice(names.length).some(Boolean)) {
    into.problems.push({ line, cause: `it has ${cells.length} cells, and the header has ${names.length}` });
    return;
  }
  const values: unknown[] = [line];
  for (const column of columns) {
    const cell = column.place < 0 ? '' : (cells[column.place] ?? '');
    try {
      values.push(readCell(cell, column, file));
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      const quote = cell === '' || column.isSecret ? '' : ` "${cell.slice(0, LONGEST_QUOTE)}"`;
      into.problems.push({ line, cause: `${column.name}${quote} ${error.message}` });
    }
  }
  if (values.length > columns.length) into.lines.push(values);
}

/** Reads a file in level memory. Throws `BadLine` where it cannot read on. */
export async function* readLines(
  file: FeedFile,
  layout: Columns,
  say: (notice: string) => void,
): AsyncGenerator<ReadBatch> {
  let header = asHeader({ line: 1, cells: [] }, layout);
  for await (const records of csvBatches(createReadStream(file.path))) {
    const batch: ReadBatch = { lines: [], problems: [] };
    for (const record of records) {
      if (isBlank(record)) continue;
      if (header.missing.length === 0) {
        readLine(record, header, file, batch);
        continue;
      }
      const candidate = asHeader(record, layout);
      if (candidate.missing.length < header.missing.length) header = candidate;
      if (header.missing.length > 0 && record.line < LAST_HEADER_LINE) continue;
      const unread = accept(header);
      if (unread.length > 0) say(`These columns are not read: ${unread.join(', ')}`);
    }
    yield batch;
  }
  accept(header);
}
