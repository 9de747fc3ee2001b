import { addDays, type Day } from '@bank/contract/days';
import { negate, sum, toCents, type Cents } from '@bank/contract/money';
import { isLive, paymentsOn } from '@bank/contract/movements';
import { repeatDays } from '@bank/contract/repeats';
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

interface Sending {
  movement: Movement;
  day: Day;
  amount: Cents;
}

const sendingOf = (movement: Movement): Sending => ({
  movement,
  day: movement.scheduledFor,
  amount: toCents(movement.amount),
});

/** The bank lists only the next item of a series, and a weekly one leaves several times in a month. */
function withLaterOnes(movement: Movement): Sending[] {
  const { repeat } = movement;
  if (!repeat?.nextOn) return [sendingOf(movement)];
  const left = { ...repeat, count: repeat.count && repeat.count - repeat.occurrence };
  const days = repeatDays(repeat.nextOn, left, Math.ceil(WARNING_DAYS / 7));
  return [sendingOf(movement), ...days.map((day) => ({ movement, day, amount: toCents(repeat.nextAmount) }))];
}

/** What is missing on the day of the item that takes the account lowest. */
type Shortfall = Sending & { account: Account };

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
  const coming = scheduledOf(movements)
    .flatMap(withLaterOnes)
    .filter(({ day }) => day <= lastDay)
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
  // A transfer takes time to arrive, so it covers nothing that leaves on its own day.
  let underWay = movements.filter(({ status }) => status === 'processing').map(sendingOf);
  let shortfall: Shortfall | undefined;
  for (const item of coming) {
    const { fromAccountId } = item.movement;
    if (underWay.some(({ day }) => day < item.day)) {
      for (const sent of underWay) add(sent.movement.toAccountId, sent.amount);
      underWay = [];
    }
    underWay.push(item);
    const amount = negate(add(fromAccountId, negate(item.amount)));
    const account = shortfall?.account ?? accounts.find(({ id }) => id === fromAccountId);
    if (account?.id === fromAccountId && amount > (shortfall?.amount ?? 0))
      shortfall = { ...item, account, amount };
  }
  return shortfall;
}

/** A series can land on a day that other payments have filled. */
export const firstOverDailyLimit = (movements: Movement[], limit: Cents): Movement | undefined =>
  scheduledOf(movements).find(
    ({ kind, seriesId, scheduledFor }) =>
      kind === 'payment' && seriesId && paymentsOn(scheduledFor, movements) > limit,
  );
