import { negate, sum, toDecimal, type Cents } from './money';
import type { Worth } from './wire/net-worth';

/** By sign, not by type: an overdraft is owed, and a card in credit is owned. */
export const worthOf = (balances: Cents[]): Worth => ({
  assets: toDecimal(sum(balances.filter((balance) => balance > 0))),
  debts: toDecimal(negate(sum(balances.filter((balance) => balance < 0)))),
  net: toDecimal(sum(balances)),
});
