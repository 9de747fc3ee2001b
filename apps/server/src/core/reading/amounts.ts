import { cents, DECIMAL_PATTERN, parseTypedAmount, toCents, type Cents } from '@bank/contract/money';

export type DecimalMark = '.' | ',';

export interface WrittenAmount {
  amount: Cents;
  /** It had a fraction of a cent, and half a cent went away from zero. */
  rounded: boolean;
}

const LONGEST_AMOUNT = 40;

const SIGNS = new Map([
  ['', 1],
  ['+', 1],
  ['-', -1],
  ['()', -1],
]);

const PAST_THE_CENTS = { '.': /^([^.]*\.\d\d)(\d+)$/, ',': /^([^,]*,\d\d)(\d+)$/ };

/** One amount such as `12,50` shows how all of a file's are meant. */
export const decimalMarkOf = (amounts: readonly string[]): DecimalMark =>
  amounts.some((amount) => /\d,\d\d?\D{0,8}$/.test(amount)) ? ',' : '.';

/**
 * Reads dollars as banks and spreadsheets write them: `(41.20)`, `-$41.20`, `41.20-`, `1,041.20`, `4.12E+01`.
 * `decimalMark` matters only where three digits follow a single mark, as in `1.250`.
 */
export function readAmount(written: string, decimalMark: DecimalMark = '.'): WrittenAmount | undefined {
  if (DECIMAL_PATTERN.test(written)) return { amount: toCents(written), rounded: false };
  if (written.length > LONGEST_AMOUNT) return undefined;

  const text = written.normalize('NFKC').replace(/[−–]/g, '-');
  const [, before, figure, after] = /^([^\d.,]*)([\d.,](?:.*\d)?)\.?(\D*)$/.exec(text) ?? [];
  const sign = SIGNS.get(`${before}${after}`.replace(/\s|usd|(?:us)?\$/gi, ''));
  if (figure === undefined || sign === undefined) return undefined;

  const plain = /^\d+(\.\d+)?e[-+]?\d\d?$/i.test(figure)
    ? Number(figure).toFixed(6).replace('.', decimalMark)
    : figure;
  const ungrouped = decimalMark === ',' ? plain.replace(/\.(?=\d{3}(?!\d))/g, '') : plain;
  const [, toTheCent = ungrouped, rest = ''] = PAST_THE_CENTS[decimalMark].exec(ungrouped) ?? [];
  const { amount } = parseTypedAmount(toTheCent);
  if (amount === undefined) return undefined;
  return { amount: cents(sign * (amount + (rest >= '5' ? 1 : 0))), rounded: /[1-9]/.test(rest) };
}
