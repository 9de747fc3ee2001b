import type { Day } from '@bank/contract/days';
import { datesIn } from './dates';
import { HEAD_LINES, headingOf, nameFinder } from './names';
import { totalsIn, type Totals } from './totals';

const LONGEST_LINE = 160;
/** A merchant names itself within this many lines of the top or the bottom. */
const EDGE_LINES = 30;
const MAX_READINGS = 12;

/** What a receipt's text says, with every reading that it leaves open. */
export interface Facts extends Totals {
  dates: Day[];
  heading: string | undefined;
  /** The last four digits of the cards on it. */
  cardEndings: string[];
  /** How much of a merchant's name is on the receipt, and at its head, from 0 to 1. */
  names: (merchant: string) => number;
  namesAtHead: (merchant: string) => number;
}

export function factsOf(text: string): Facts {
  const written = text.split('\n').map((line) => [...line].slice(0, LONGEST_LINE).join(''));
  const lines = written.map((line) => line.toLowerCase());
  const totals = totalsIn(lines);
  const endings = lines.flatMap(
    (line) =>
      /(?:[*x•]{2}|ending ?(?:in)?|visa|mastercard|amex)[-:. ]{0,4}(\d{4})(?!\d|\.\d)/.exec(line)?.[1] ?? [],
  );
  return {
    ...totals,
    totals: totals.totals.slice(0, MAX_READINGS),
    dates: datesIn(lines).slice(0, MAX_READINGS),
    heading: headingOf(written.slice(0, HEAD_LINES)),
    cardEndings: endings.slice(0, MAX_READINGS),
    names: nameFinder(lines.filter((_, index) => index < EDGE_LINES || index >= lines.length - EDGE_LINES)),
    namesAtHead: nameFinder(lines.slice(0, HEAD_LINES)),
  };
}
