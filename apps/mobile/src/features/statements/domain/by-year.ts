import type { Statement } from '@bank/contract/wire/statements';

/** One account's statements under their years, in the order given. */
export function byYear(statements: Statement[], accountId: string): [string, Statement[]][] {
  const years = new Map<string, Statement[]>();
  for (const statement of statements) {
    const year = statement.periodMonth.slice(0, 4);
    if (statement.accountId === accountId) years.set(year, [...(years.get(year) ?? []), statement]);
  }
  return [...years];
}
