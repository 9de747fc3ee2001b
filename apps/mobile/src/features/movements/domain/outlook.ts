import { addDays, type Day } from '@bank/contract/days';
import { negate, sum, toCents, type Cents } from '@bank/contract/money';
import { isLive, paymentsOn } from '@bank/contract/movements';
import type { Account } from '@bank/contract/wire/accounts';
import type { Movement } from '@bank/contract/wire/movements';

/** Further ahead, a paycheck that the app cannot know of would make most warnings false. */
const WARNING_DAYS = 31;

const byDate = (a: Movement, b: Movement) => Date.parse(a.scheduledFor) - Date.parse(b.scheduledFor);

export const totalOf = (items: { amount: string }[]): Cents =>
  sum(items.map(({ amount }) => toCents(amount)));

/** In the order that the bank will send them. `movements` are the most recently made first. */
export const scheduledOf = (movements: Movement[]): Movement[] =>
  movements
    .filter(({ status }) => status === 'scheduled')
    .reverse()
    .sort(byDate);

export const recentOf = (movements: Movement[]): Movement[] =>
  movements.filter(({ status }) => status !== 'scheduled').sort((a, b) => byDate(b, a));

/** Those paid most recently first, then the rest as they were. */
export function recentPayeesFirst<Payee extends { id: string }>(
  payees: Payee[],
  movements: Movement[],
): Payee[] {
  const byId = new Map<string | null, Payee>(payees.map((payee) => [payee.id, payee]));
  const paid = movements.filter(isLive).flatMap(({ payeeId }) => byId.get(payeeId) ?? []);
  return [...new Set([...paid, ...payees])];
}

export interface Shortfall {
  account: Account;
  amount: Cents;
  /** The item that takes it lowest. */
  movement: Movement;
}

/** The account that runs out first under what is scheduled, at its lowest. */
export function firstShortfall(
  accounts: Account[],
  movements: Movement[],
  today: Day,
): Shortfall | undefined {
  const balances = new Map<string | null, Cents>(
    accounts.map(({ id, availableBalance }) => [id, toCents(availableBalance)]),
  );
  const add = (id: string | null, amount: Cents): Cents => {
    const balance = sum([balances.get(id) ?? toCents('0'), amount]);
    balances.set(id, balance);
    return balance;
  };
  const lastDay = addDays(today, WARNING_DAYS);
  // A transfer takes time to arrive, so it covers nothing that leaves on its own day.
  let underWay = movements.filter(({ status }) => status === 'processing');
  let shortfall: Shortfall | undefined;
  for (const item of scheduledOf(movements).filter(({ scheduledFor }) => scheduledFor <= lastDay)) {
    const day = item.scheduledFor;
    if (underWay.some(({ scheduledFor }) => scheduledFor < day)) {
      for (const sent of underWay) add(sent.toAccountId, toCents(sent.amount));
      underWay = [];
    }
    underWay.push(item);
    const amount = negate(add(item.fromAccountId, negate(toCents(item.amount))));
    const account = shortfall?.account ?? accounts.find(({ id }) => id === item.fromAccountId);
    if (account?.id === item.fromAccountId && amount > (shortfall?.amount ?? 0))
      shortfall = { account, amount, movement: item };
  }
  return shortfall;
}

/** A series can land on a day that other payments have filled. */
export const firstOverDailyLimit = (movements: Movement[], limit: Cents): Movement | undefined =>
  scheduledOf(movements).find(
    ({ kind, seriesId, scheduledFor }) =>
      kind === 'payment' && seriesId && paymentsOn(scheduledFor, movements) > limit,
  );
