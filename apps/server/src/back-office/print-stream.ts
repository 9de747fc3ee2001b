import type { Command } from 'commander';

/** Prints a list that may be too long to hold: row by row under `--json`, else as a `summary` of its length. */
export async function printStream(
  bank: Command,
  rows: AsyncIterable<object>,
  summary: (count: number) => string,
) {
  const write = (text: string) => bank.configureOutput().writeOut?.(text);
  const { json } = bank.opts<{ json?: true }>();
  let count = 0;
  if (json) write('[');
  for await (const row of rows) {
    if (json) write((count > 0 ? ',' : '') + JSON.stringify(row));
    count++;
  }
  write(`${json ? ']' : summary(count)}\n`);
}
