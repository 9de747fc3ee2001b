import { describe, expect, test } from 'vitest';
import { EXPECTED } from './support/layouts';
import { ofxOf } from './support/outside';
import { linesOf, read } from './support/statement-files';

describe('OFX', () => {
  const rows = [
    ['20261031230000[-5:EST]', '-41.20', 'Café’s B&B<MEMO>', '1'],
    ['20261101000000[0:GMT]', '+1041,2', 'A &amp; B<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY>', '2'],
  ];
  const expected = ['2026-10-31 -4120 Café’s B&B', '2026-11-01 104120 A & B'];
  const sgml = ofxOf(rows, { balance: ['2026-11-02', '1500'] });

  test('version 1, in the character set that it names', async () => {
    const statement = await read(Buffer.from(sgml.replace('’', '\x92'), 'latin1'));
    expect(linesOf(statement)).toEqual(expected);
    expect(statement).toMatchObject({
      balance: { day: '2026-11-02', amount: 150000 },
      account: { institutionName: 'Lakeside', type: 'checking', last4: '2290' },
    });
  });

  test('version 2, and version 1 with no closing tag at all', async () => {
    const body = sgml.slice(sgml.indexOf('<OFX>'));
    const xml = body.replace(/<(\w+)>([^<\n]+)/g, '<$1>$2</$1>').replace('Café’s B&B', '<![CDATA[$&]]>');
    expect(
      linesOf(await read(`<?xml version="1.0" encoding="UTF-8"?><?OFX OFXHEADER="200"?>${xml}`)),
    ).toEqual(expected);
    expect(linesOf(await read(body.replace(/<\/\w+>/g, '')))).toEqual(expected);
  });

  const typed = (...entries) =>
    entries.reduce(
      (file, [type]) => file.replace('OTHER<', `${type}<`),
      ofxOf(
        entries.map(([, amount]) => ['2026-10-02', amount, 'A']),
        { balance: ['2026-10-31', '70'] },
      ),
    );
  const figures = async (file) => {
    const { rows, balance } = await read(file);
    return [...rows, balance].map(({ amount }) => amount / 100);
  };

  test('a type overrules a sign only in a file that breaks the standard throughout', async () => {
    expect(await figures(typed(['POS', '-1'], ['DEBIT', '2'], ['DEP', '3']))).toEqual([-1, 2, 3, 70]);
    expect(await figures(typed(['POS', '1'], ['DEP', '3']))).toEqual([1, 3, 70]);
    expect(await figures(typed(['POS', '1'], ['DEBIT', '2'], ['INT', '3']))).toEqual([-1, -2, 3, 70]);
    const card = typed(['DEBIT', '1'], ['DEBIT', '2'], ['PAYMENT', '-3']).replaceAll('STMTRS', 'CCSTMTRS');
    expect(await figures(card)).toEqual([-1, -2, 3, -70]);
  });

  test('a decimal comma holds for an amount with three decimals too', async () => {
    const file = ofxOf([
      ['2026-10-02', '-41,195', 'CORNER SHOP'],
      ['2026-10-19', '1041,20', 'THANK YOU'],
    ]);
    expect(linesOf(await read(file))).toEqual(EXPECTED);
  });

  test('a bare < stays in the name', async () => {
    expect(linesOf(await read(ofxOf([['2026-10-02', '-1', 'I <3 NY<MEMO>x']])))).toEqual([
      '2026-10-02 -100 I <3 NY',
    ]);
  });

  test('debits that are written without a sign are money out', async () => {
    const file = ofxOf([
      ['2026-10-02', '41.20', 'CORNER SHOP'],
      ['2026-10-19', '1041.20', 'THANK YOU'],
    ]);
    expect(linesOf(await read(file.replace('OTHER', 'DEBIT').replace('OTHER', 'CREDIT')))).toEqual(EXPECTED);
  });
});
