const CASH = /cash(?!.?er| ?back)/;
const CARD = /visa|master|amex|american ?exp|discover|debit|credit|card|charged|(apple|google) ?pay|paypal/;

/** What a line's label says of its figure. The first that fits counts. Labels have lost all but their letters. */
const ROLES = [
  ['subtotal', /sub.?t.t|ubtota|excl|before|pretax/],
  ['change', /(?<!ex)chang/],
  ['cashBack', /cashback/],
  ['aside', /sav(ed|ing)|(?<!after)discount|coupon|qty|quantity|items|points|gift|remaining|previous/],
  ['total', /^(?=.*(inc|ncl|with|after|plus)).*(t.tal|tot)|payable|rounded/],
  ['tax', /tax|vat|gst/],
  ['tip', /^(\w{0,6}(ed|al))?tip|gratuity/],
  ['tendered', CASH],
  ['card', CARD],
  ['tendered', /tender|received|^pa(id|y)/],
  ['total', /t.tal|tot.l|^tot|due|^(net)?(amount|amt)|^balance|^refund|^sale|^purchase/],
] as const;

type Role = (typeof ROLES)[number][0];

interface Figure {
  /** In cents, without a sign. */
  amount: number;
  role: Role | undefined;
  isCredit: boolean;
}

const AMOUNT =
  /(?<![\d.,])(\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,7}) ?[.,] ?(\d\d)(?![\d%]|[./:]\d)|\$ ?(\d{1,3}(?:,?\d{3})?)(?![.,]? ?\d)/g;
const CREDIT = /refund(?!able)|(?<!-)-\$?[\d,]+\.\d\d|\.\d\d-$|\(\$?[\d,]+\.\d\d\)$/;
const REFUND_TITLE = /^\W*((visa|mastercard|debit|credit)? ?refund|(refund|return) ?receipt)[^\w.]*$/;
/** Cash totals are rounded by less than this. */
const ROUNDING = 10;

function amountsIn(line: string): number[] {
  const digits = line.replace(/(?<=[\d.])o|o(?=\.\d)/g, '0').replace(/(?<=\$|\D )(?=\.\d)/g, '0');
  return [...digits.matchAll(AMOUNT)].map(([, whole, cents = '00', dollars]) =>
    Number(`${whole ?? dollars}${cents}`.replace(/\D/g, '')),
  );
}

/** The last figure of each line, under the label beside or above it. */
function figuresIn(lines: string[]): Figure[] {
  const offersTips = lines.some((line) => /\btip|gratuity|suggest/.test(line));
  const suggestionsStart = lines.findIndex((line) =>
    /suggest.*(tip|gratuity|total)|tip (guide|sugg)/.test(line),
  );
  return lines.flatMap((line, index): Figure[] => {
    const amounts = amountsIn(line);
    const amount = amounts.at(-1);
    if (amount === undefined) return [];
    const above = lines[index - 1] ?? '';
    const isBare = !/[a-z]{4}|tax|tip/.test(line) && amountsIn(above).length === 0;
    const words = isBare ? `${above} ${line}` : line;
    const label = words.replace(/(?<=[a-z])0/g, 'o').replace(/[^a-z]/g, '');
    const role = ROLES.find(([, said]) => said.test(label))?.[0];
    const isSuggestion =
      (offersTips && /(?<![\d.])[1-3]\d ?%/.test(words)) ||
      ((role === 'total' || role === 'tip') && suggestionsStart >= 0 && index >= suggestionsStart);
    // As in a table of taxes, whose last row adds up each column.
    const isTableRow = amounts.some((other) => other > amount * 4);
    // A hotel's bill shows what was paid as a credit, too.
    const isCredit = CREDIT.test(words) && amounts.length === 1 && !/pa(y|id)|credits/.test(label);
    return [{ amount, role: isSuggestion || isTableRow ? 'aside' : role, isCredit }];
  });
}

function meansNamedIn(lines: string[]): Totals['paidBy'] {
  if (lines.some((line) => CASH.test(line))) return 'cash';
  return lines.some((line) => CARD.test(line)) ? 'card' : undefined;
}

export interface Totals {
  /** The figures that may be what was paid, in cents, likeliest first. */
  totals: number[];
  /** The first of them is called the total, and is no mere guess. */
  isTotalStated: boolean;
  isRefund: boolean;
  paidBy?: 'card' | 'cash';
}

/** Weighs each figure by its label and by the receipt's own sums. Lines are in lower case. */
export function totalsIn(lines: string[]): Totals {
  const figures = figuresIn(lines);
  const having = (wanted: Role | undefined) =>
    figures.flatMap(({ role, amount }) => (role === wanted ? amount : []));
  const [stated, byCard, tendered, change] = [
    having('total'),
    having('card'),
    having('tendered'),
    having('change'),
  ];
  const paid = tendered.map((amount) => amount - (change[0] ?? 0));
  const added = (having('subtotal').at(-1) ?? NaN) + (having('tax')[0] ?? 0) + (having('tip')[0] ?? 0);

  const weights = new Map<number, number>();
  const weigh = (amounts: number[], weight: number) => {
    for (const amount of new Set(amounts))
      if (amount > 0) weights.set(amount, (weights.get(amount) ?? 0) + weight);
  };
  weigh(stated, 4);
  weigh(byCard, 4);
  weigh(paid, change.length > 0 ? 3 : 1);
  weigh(
    figures.flatMap(({ amount }) => (Math.abs(amount - added) < ROUNDING ? amount : [])),
    2,
  );
  // Faint print loses its decimal point, so that $8.20 reads as $820.
  weigh(lines.flatMap((line) => /total.*?(?<![\d.,])(\d{3,6})$/.exec(line)?.[1] ?? []).map(Number), 1);
  if (stated.length === 0) weigh([Math.max(0, ...having(undefined), ...having('subtotal'))], 1);

  const [best, ...others] = [...weights].sort(([a, x], [b, y]) => y - x || b - a).map(([amount]) => amount);
  if (best === undefined) return { totals: [], isTotalStated: false, isRefund: false };
  const beforeTax = having('tax').map((tax) => best - tax);
  const parts = [...having('subtotal'), ...beforeTax, ...having('tip'), ...change];
  const notes = tendered.filter((amount) => amount > best && !stated.includes(amount));
  // A far smaller "total" is that of the taxes, or of one group of items.
  const mayBePaid = (amount: number) =>
    byCard.includes(amount) ||
    (![...parts, ...notes].includes(amount) && (amount > best / 2 || paid.includes(amount)));
  const cashBack = having('cashBack').filter(Boolean);
  const withCashBack = cashBack.map((amount) => Math.min(best, ...stated.filter(mayBePaid)) + amount);
  return {
    totals: [...new Set([best, ...others.filter(mayBePaid), ...withCashBack])],
    isTotalStated: stated.includes(best) || byCard.includes(best),
    isRefund:
      lines.some((line) => REFUND_TITLE.test(line)) ||
      figures.some(({ role, amount, isCredit }) => role === 'total' && amount === best && isCredit),
    paidBy: [...byCard, ...cashBack].some(Boolean)
      ? 'card'
      : change.some(Boolean)
        ? 'cash'
        : meansNamedIn(lines),
  };
}
