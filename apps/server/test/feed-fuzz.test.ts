import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { hashOf, HEADERS, useCore } from './support/feed';
import { cellOf, damaged, flood, fuzz, underCaps } from './support/fuzz';

const bank = useBank();
const core = useCore(bank);

const SOUND_LINES = {
  customers: [
    `C1,first,First Member,"1 Elm St\nSalem, OR",yes,${hashOf('a password')}`,
    'C2,second,Second Member,,no,',
  ],
  accounts: [
    'A1,C1,checking,Checking,00012345678,2026-01-01,"1,000.00",',
    'A2,C1,savings,Savings,00012349999,31 Jan 2026,(5.00),',
  ],
  transactions: [
    'T1,A1,2026-02-01,-41.20,"CORNER SHOP #12, SALEM OR",pending,,',
    'T2,A1,20260202,($45.00),Café Olé,posted,T1,',
    'T3,A2,02/13/2026,"1,250.00",POS 1234 SQ *PAYROLL,,,abcd-1234-ef56',
    'T3,A2,2026-02-14,1250,Payroll,void,,',
  ],
  cards: ['K1,A1,4242,03/29,no', 'K2,A1,0042,2029-03-31,'],
};

beforeAll(async () => {
  for (const kind of Object.keys(SOUND_LINES))
    await bank.cli('import', kind, core.file(kind, SOUND_LINES[kind]));
});

/** Any bytes load, or are refused by line before anything is written. */
async function loadsOrRefuses(kind, bytes) {
  const { code, stderr } = await underCaps(() => bank.run('import', kind, core.write(bytes, 'fuzzed.csv')));
  if (code !== 0) expect(stderr).toMatch(/^line \d+: .+\nerror: .+ so nothing was changed$/m);
}

test.each([
  ['transactions', 60],
  ['cards', 15],
  ['accounts', 15],
  ['customers', 15],
])('damaged files of %s', (kind, runs) => {
  const [header, lines] = [`${HEADERS[kind]}\n`, SOUND_LINES[kind].join('\r\n')];
  const under = (start, rest) => damaged([rest]).map((bytes) => Buffer.concat([start, bytes]));
  const files = fc.oneof(
    damaged([header + lines]),
    { arbitrary: under(Buffer.from(header), lines), weight: 4 },
    under(Buffer.from(`\ufeff${header}`, 'utf16le'), Buffer.from(lines, 'utf16le')),
  );
  return fuzz(
    fc.asyncProperty(files, (bytes) => loadsOrRefuses(kind, bytes)),
    runs,
  );
});

test.each([
  ['separators', () => flood(',')],
  ['quotes', () => flood('"')],
  ['wide blank lines', () => flood(`${','.repeat(99)}\n`)],
  ['long cells', () => flood(`F1,A1,${flood('1 ', 20_000)},${flood('9,', 20_000)},x\n`)],
  ['spaces', () => flood(`F2,A1,2026-03-01,-1,a${cellOf(' ')}b\n`)],
  ['accents on one letter', () => flood(`F3,A1,2026-03-01,-1,a${flood('\u0301\u0323', 30_000)}\n`)],
  ['one line', () => flood('F4,A1,2026-03-01,-1,The same purchase again and again,pending\n')],
])('a flood of %s', (_name, lines) => loadsOrRefuses('transactions', `${HEADERS.transactions}\n${lines()}`));
