import { pipeline, type Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { BadLine, countLineBreaks, textStream } from './text';

export interface CsvRecord {
  /** The line on which it starts, from 1. */
  line: number;
  /** Trimmed. Records may differ in length. */
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16 * 1024;
const LONGEST_RECORD = 64 * 1024;
const BATCH_SIZE = 1000;

export const isBlank = ({ cells }: CsvRecord): boolean => cells.every((cell) => cell === '');

/** The separator that cuts the most lines into the same number of cells. On a tie, a comma is a decimal mark. */
function separatorOf(sample: string): string {
  const lines = sample.replace(/"[^"]*"/g, '').split(/[\r\n]+/);
  const evenCuts = (separator: string) => {
    const totals = new Map<number, number>();
    for (const line of lines) {
      const cuts = line.split(separator).length - 1;
      totals.set(cuts, (totals.get(cuts) ?? 0) + cuts);
    }
    return Math.max(...totals.values());
  };
  const scores = SEPARATORS.map(evenCuts);
  const best = Math.max(...scores);
  return (best > 0 && SEPARATORS[scores.lastIndexOf(best)]) || ',';
}

/** The parser leaves the quotes on a cell that has spaces after them. `="007"` keeps its zeros in a spreadsheet. */
const trimmed = (cell: string) =>
  (cell.includes('"') ? cell.replace(/^"([^"]*)"\s+$|^="([^"]*)"\s*$/, '$1$2') : cell).trim();

async function* resumed(start: string, rest: AsyncIterable<string>) {
  yield start;
  yield* rest;
}

/** Every record of a CSV file, blank ones too, in level memory. Throws `BadLine` for a quote that is left open. */
export async function* csvBatches(bytes: Readable): AsyncGenerator<CsvRecord[]> {
  // A failure anywhere in a pipeline also ends its last stream, and is thrown where that is read.
  const ignore = () => undefined;
  const text: AsyncIterableIterator<string> = pipeline(bytes, textStream(), ignore)[Symbol.asyncIterator]();
  let start = '';
  while (start.length < SAMPLE_LENGTH) {
    const next = await text.next();
    if (next.done) break;
    start += next.value;
  }

  let soundRecords = Infinity;
  const parser = parse({
    delimiter: separatorOf(start.slice(0, SAMPLE_LENGTH)),
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    // Banks leave the quotes inside a description as they are.
    relax_quotes: true,
    max_record_size: LONGEST_RECORD,
    // A thrown error would take the records before it along, and with them the count of lines.
    skip_records_with_error: true,
    on_skip: () => {
      soundRecords = Math.min(soundRecords, parser.info.records);
      return undefined;
    },
  });

  let line = 1;
  let count = 0;
  let batch: CsvRecord[] = [];
  const openQuote = () => new BadLine(line, 'a quotation mark is never closed, or the line is far too long');
  for await (const cells of pipeline(resumed(start, text), parser, ignore) as AsyncIterable<string[]>) {
    if (count === soundRecords) throw openQuote();
    let breaks = 0;
    for (const cell of cells) {
      if (!/[\r\n]/.test(cell)) continue;
      // It ran on to the quote that opens a later cell, and has swallowed the rows between.
      if (cell.startsWith('"') && !cell.split(/[\r\n]/)[0]?.includes('"', 1)) throw openQuote();
      breaks += countLineBreaks(cell);
    }
    batch.push({ line, cells: cells.map(trimmed) });
    line += breaks + 1;
    count += 1;
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (count === soundRecords) throw openQuote();
  if (batch.length > 0) yield batch;
}
