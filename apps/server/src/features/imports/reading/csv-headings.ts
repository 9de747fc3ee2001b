/** For each thing that a column can hold, the words that name it, best first. */
const HEADINGS = {
  // The posting day is the one that balances and OFX files go by.
  date: [
    /\b(post(ed|ing)?|clear(ed|ing)|book(ed|ing)|processed)\b.*\b(date|on)\b|date post|^posted$/,
    /\b(date|day)\b|^(trans?|post)?date(time)?$/,
  ],
  description: [
    /^((transaction|trans?) )?desc(ription)?$/,
    /^(payee|merchant|vendor|counterparty)( name)?$|^name$/,
    /^(?!account).*\b(desc|description|payee)\b/,
    /\b(narrative|narration|particulars)\b|^(transaction )?details?$|^transaction$/,
    /^(memo|notes?|action)$/,
  ],
  amount: [
    /^(full amount|net( amount)?)$/,
    /^((transaction|trans?) )?(amount|amt)( usd| total)?$/,
    /^(?!.*\b(foreign|original|instructed|fees?|tax|rewards?|balance|principal|interest)\b).*\b(amount|amt)\b/,
    /^(value|sum|total)( usd)?$/,
  ],
  debit: [
    /^(?!.*\b(credits?|deposits?|card|type)\b).*\b(debits?|withdrawals?|charges?|subtractions|outflow|spent|(money|paid) out)\b/,
    /^(dr|out)$/,
  ],
  credit: [
    /^(?!.*\b(debits?|withdrawals?|card|type|limit|available)\b).*\b(credits?|deposits?|additions|inflow|received|(money|paid) in)\b/,
    /^(cr|in)$/,
  ],
  /** Money out beside Deposits, and money in beside Charges. */
  payments: [/^payments?( amount)?$/],
  fee: [/^fees?$/],
  balance: [/^(?!.*\b(available|beginning|opening|starting|rewards?|impact)\b).*\bbal(ance)?\b/],
  status: [/\bstatus\b|^state$/, /^balance impact$/],
  isPending: [/^(is )?pending$/],
  from: [/^from$/],
  to: [/^to$/],
  account: [/^(account|acct)( (number|no|num|id))?$/, /^account name$/],
  checkNumber: [/^(check|chk)\b/],
  currency: [/^(currency( code)?|ccy)$/],
};
export type Role = keyof typeof HEADINGS;

/** `RunningBalance`, `running_balance` and `Running Balance ` are the same words. */
export const headingWords = (heading: string): string =>
  heading
    .slice(0, 100)
    .replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' ')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** The positions whose headings name `role`, in groups of equally good ones, best first. */
export function columnsNamed(headings: string[], role: Role): number[][] {
  const ranks = headings.map((heading) =>
    HEADINGS[role].findIndex((words) => words.test(headingWords(heading))),
  );
  return HEADINGS[role]
    .map((_, rank) => [...ranks.keys()].filter((at) => ranks[at] === rank))
    .filter((group) => group.length > 0);
}

/** How much a line looks like a header. One that names no date is none. */
export function rolesNamedIn(cells: string[]): number {
  const names = (role: Role) => columnsNamed(cells, role).length > 0;
  if (!names('date') || cells.filter(Boolean).length < 2) return 0;
  return (['date', 'description', 'amount', 'debit', 'credit', 'balance'] as const).filter(names).length;
}
