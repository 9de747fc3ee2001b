import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { readAmount } from '../../../core/reading/amounts';
import { csvBatches, isBlank, type CsvRecord } from '../../../core/reading/csv';
import { readDay } from '../../../core/reading/days';
import { inChunks, inTurns } from '../in-turns';
import { headingWords, rolesNamedIn } from './csv-headings';
import { notAStatement, requireWithinLimit } from './refusals';

const MOST_COLUMNS = 100;
const MOST_TITLE_LINES = 50;
const SAMPLE_ROWS = 200;
const VALUES_OF_EACH_COLUMN = 25;

export interface Table {
  /** The lines above the header. */
  titles: string[];
  /** As written. Empty for a file without a header. */
  headings: string[];
  width: number;
  /** No sound row has a value further along. */
  lastFilled: number;
  records: CsvRecord[];
  /** Cells of rows from all over the file, to tell the columns by. */
  sample: string[][];
  blankLines: number;
  layout: string;
}

export const isDayLike = (cell: string): boolean =>
  (readDay(cell, 'mdy') ?? readDay(cell, 'dmy')) !== undefined;

/** Statements may write `41.20 CR`. */
export const SIDE_AFTER_AMOUNT = /(?<=[\d ])(cr|dr|db)\.?$/i;

export const isAmountLike = (cell: string): boolean =>
  readAmount(cell.replace(SIDE_AFTER_AMOUNT, '')) !== undefined;

function looksLikeRow({ cells }: CsvRecord): boolean {
  const dayAt = cells.findIndex(isDayLike);
  return dayAt >= 0 && cells.some((cell, at) => at !== dayAt && isAmountLike(cell));
}

/** Without the empty cells that trailing separators leave. */
export const filledWidth = (cells: string[]): number =>
  cells.reduce((width, cell, at) => (cell === '' ? width : at + 1), 0);

/** Where the header is, if there is one, and where the rows start. */
function findStart(top: CsvRecord[]): { header?: CsvRecord; start: number } {
  const scores = top.map(({ cells }) =>
    cells.some((cell) => isDayLike(cell) || isAmountLike(cell)) ? -1 : rolesNamedIn(cells),
  );
  const best = scores.indexOf(Math.max(...scores));
  if ((scores[best] ?? 0) >= 2) return { header: top[best], start: best + 1 };

  const start = top.findIndex(looksLikeRow);
  if (start < 0) throw notAStatement('No line of this file has a date and an amount');
  const isFull = (at: number) => (top[at]?.cells.filter(Boolean).length ?? 0) >= 3;
  if (scores[start - 1] !== -1 && isFull(start - 1)) return { header: top[start - 1], start };
  // A damaged first row must be refused, not taken for a title.
  return { start: top.findIndex((_, at) => at === start || (scores[at] === -1 && isFull(at))) };
}

/** Evenly spaced rows, and more for a column that few rows fill, such as a card's credits. */
async function sampleOf(records: CsvRecord[]): Promise<string[][]> {
  const step = Math.ceil(records.length / SAMPLE_ROWS);
  const taken = new Array<number>(MOST_COLUMNS).fill(0);
  const spread: CsvRecord[] = [];
  await inTurns(records.entries(), ([place, record]) => {
    let isWanted = place % step === 0;
    record.cells.forEach((cell, at) => {
      const count = taken[at] ?? 0;
      if (count === VALUES_OF_EACH_COLUMN || !/[1-9\p{L}]/u.test(cell)) return;
      taken[at] = count + 1;
      isWanted = true;
    });
    if (isWanted) spread.push(record);
  });
  return (spread.some(looksLikeRow) ? spread.filter(looksLikeRow) : spread).map(({ cells }) => cells);
}

/** A row may fill a later column in place of an earlier one. One that fills more than the others is damaged. */
function widthsOf(headings: string[], sample: string[][]): Pick<Table, 'width' | 'lastFilled'> {
  if (headings.length > 0) return { width: headings.length, lastFilled: headings.length };
  const usual = (measure: (cells: string[]) => number) =>
    sample.map(measure).sort((a, b) => a - b)[Math.floor(sample.length / 2)] ?? 0;
  const filled = (cells: string[]) => cells.filter(Boolean).length;
  const [width, mostFilled] = [usual((cells) => cells.length), usual(filled)];
  const sound = sample.filter((cells) => cells.length === width && filled(cells) <= mostFilled);
  return { width, lastFilled: Math.max(usual(filledWidth), ...sound.map(filledWidth)) };
}

export async function readTable(bytes: Buffer): Promise<Table> {
  const lines: CsvRecord[] = [];
  let blankLines = 0;
  for await (const batch of csvBatches(Readable.from(inChunks(bytes), { objectMode: false }))) {
    if (batch.some(({ cells }) => cells.length > MOST_COLUMNS))
      throw notAStatement(`This file has more than ${MOST_COLUMNS} columns`);
    const filled = batch.filter((record) => !isBlank(record));
    lines.push(...filled);
    blankLines += batch.length - filled.length;
    requireWithinLimit(Math.max(lines.length - MOST_TITLE_LINES, blankLines / 20));
  }
  if (lines.length === 0) throw notAStatement('This file is empty');

  const { header, start } = findStart(lines.slice(0, MOST_TITLE_LINES));
  const records = lines.slice(start);
  const sample = await sampleOf(records);
  const headings = header?.cells.slice(0, filledWidth(header.cells)) ?? [];
  const { width, lastFilled } = widthsOf(headings, sample);
  const shape = header ? headings.map(headingWords).join() : String(width);
  return {
    titles: lines.slice(0, header ? start - 1 : start).map(({ cells }) => cells.join(' ').trim()),
    headings,
    width,
    lastFilled,
    records,
    sample,
    blankLines,
    layout: `csv-${createHash('sha256').update(shape).digest('hex').slice(0, 8)}`,
  };
}
