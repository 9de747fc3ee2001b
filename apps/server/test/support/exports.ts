import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';

export const csvRecords = (bytes) => parse(Buffer.from(bytes), { bom: true, columns: true });

/** Read by another library than the one that wrote it. */
export async function xlsxRecords(bytes) {
  const [headings, ...rows] = await readSheet(Buffer.from(bytes), { trim: false });
  return rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
}
