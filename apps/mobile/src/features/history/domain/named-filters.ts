import type { Day } from '@bank/contract/days';
import { cents, parseTypedAmount, toDecimal } from '@bank/contract/money';
import { tidy } from '@bank/contract/text';
import type { Choices } from './choices';
import { PERIOD_WORDINGS } from './named-periods';
import { rangeOf } from './period';

type Wording = [pattern: string, read: (parts: (string | undefined)[], today: Day) => Partial<Choices>[]];

const PERIODS = PERIOD_WORDINGS.map(([pattern, read]): Wording => [
  `(?:(since) |in |on |from |during )?(?:${pattern})`,
  ([since, ...parts], today) =>
    read(parts, today).flatMap((period) => {
      const { from = today } = rangeOf(period, today);
      if (!since) return { period };
      return from <= today ? { period: { from, to: today } } : [];
    }),
]);

const AMOUNT = '\\$? ?(\\d[\\d,]{0,10}(?:\\.\\d\\d?)?)(?: dollars| bucks)?';
const ROUGHLY = 0.1;

const centsOf = (typed?: string) =>
  typed === undefined ? undefined : (parseTypedAmount(typed).amount ?? NaN);

function amountRange(...ends: [least: number | undefined, most: number | undefined]): Partial<Choices>[] {
  const [least = 0, most = Infinity] = ends;
  if (!(least <= most)) return [];
  const [minAmount, maxAmount] = ends.map((end) =>
    end === undefined ? end : toDecimal(cents(Math.round(end))),
  );
  return [{ amounts: { minAmount, maxAmount } }];
}

const between: Wording[1] = ([least, most]) => amountRange(centsOf(least), centsOf(most));

const AMOUNTS: Wording[] = [
  [`between ${AMOUNT} (?:and|&) ${AMOUNT}`, between],
  [`(?:from )?${AMOUNT}(?: ?[-–] ?| to |\\.\\.)${AMOUNT}`, between],
  [`(?:over |above |more than |at least |>=?)${AMOUNT}`, between],
  [`${AMOUNT}(?:\\+| or more| and up)`, between],
  [
    `(?:under |below |less than |at most |up to |<=?)${AMOUNT}`,
    ([most]) => amountRange(undefined, centsOf(most)),
  ],
  [
    `(?:about |around |roughly |~)${AMOUNT}`,
    ([typed]) => amountRange(Number(centsOf(typed)) * (1 - ROUGHLY), Number(centsOf(typed)) * (1 + ROUGHLY)),
  ],
];

const RECEIPT = '(?:an? |any )?(?:receipt|photo|picture|attachment)s?';

const KINDS: Wording[][] = [
  PERIODS,
  AMOUNTS,
  [
    [`(?:with no |has no |no[ -]|without |w/o |missing |needs? )${RECEIPT}`, () => [{ noPhoto: true }]],
    [`(?:with|has) ${RECEIPT}`, () => [{ hasPhoto: true }]],
  ],
  [['untagged|not tagged|(?:no|without) (?:a )?tags?', () => [{ untagged: true }]]],
  [['(?:with|has) (?:a )?notes?', () => [{ hasNote: true }]]],
];

/** The filters that a search names in words. Each comes with the search that is left without those words. */
export function filtersNamedIn(query: string, today: Day): (Partial<Choices> & Pick<Choices, 'query'>)[] {
  const text = tidy(query);
  const readings = ([pattern, read]: Wording) => {
    const wholeWords = new RegExp(`(?:^|,? |,)(?:${pattern})[,.?]?(?= |$)`, 'i');
    const parts: (string | undefined)[] | undefined = wholeWords.exec(text)?.slice(1);
    if (!parts) return [];
    const rest = tidy(text.replace(wholeWords, ''));
    return read(
      parts.map((part) => part?.toLowerCase()),
      today,
    ).map((filter) => ({ ...filter, query: rest }));
  };
  return KINDS.flatMap((wordings) => wordings.map(readings).find((found) => found.length > 0) ?? []);
}
