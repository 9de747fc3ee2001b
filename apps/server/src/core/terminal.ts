import { createInterface } from 'node:readline/promises';
import { Writable } from 'node:stream';

export const hasTerminal = (): boolean => process.stdin.isTTY && process.stderr.isTTY;

/** Asks on the terminal. A `secret` answer is not echoed. */
export async function ask(question: string, { secret = false } = {}): Promise<string> {
  const output = secret ? new Writable({ write: (_chunk, _encoding, done) => done() }) : process.stderr;
  const lines = createInterface({ input: process.stdin, output, terminal: true });
  if (secret) process.stderr.write(question);
  try {
    return await lines.question(question);
  } finally {
    lines.close();
    if (secret) process.stderr.write('\n');
  }
}
