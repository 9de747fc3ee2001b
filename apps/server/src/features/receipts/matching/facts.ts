import type { Day } from '@bank/contract/days';
import { datesIn } from './dates';
import { headingOf, nameFinder, type Naming } from './names';
import { totalsIn, type Totals } from './totals';

const LONGEST_LINE = 160;
const MAX_READINGS = 12;

/** What a receipt's text says, with every reading that it leaves open. */
export interface Facts extends Totals {
  dates: Day[];
  heading: string | undefined;
  /** The last four digits of the cards on it. */
  cardEndings: string[];
  naming: (merchant: string) => Naming;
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
    heading: headingOf(written),
    cardEndings: endings.slice(0, MAX_READINGS),
    naming: nameFinder(lines),
  };
}
