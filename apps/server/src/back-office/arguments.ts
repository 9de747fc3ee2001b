import { isDay, type Day } from '@bank/contract/days';
import { parseTypedAmount, toDecimal } from '@bank/contract/money';
import { tidy } from '@bank/contract/text';
import { id } from '@bank/contract/wire/common';
import { InvalidArgumentError } from 'commander';
import type { Database } from '../core/database/connection';
import { UsageError } from '../core/errors';
import { findCredentials } from '../features/session/credentials';

function invalid(reason: string): never {
  throw new InvalidArgumentError(`${reason}.`);
}

export function amountArgument(typed: string): string {
  const { amount, refusal } = parseTypedAmount(typed);
  return refusal ? invalid(refusal.message) : toDecimal(amount);
}

export function dayArgument(typed: string): Day {
  const [year = '', month = '', date = ''] = typed.trim().split(/[-/.]/);
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : invalid('Give a real day, year first, as in 2027-03-31');
}

export const idArgument = (typed: string): string =>
  id.safeParse(typed.trim()).data ?? invalid('That is not an id');

export const lineArgument = (typed: string): string => tidy(typed) || invalid('It cannot be empty');

export const wholeNumberArgument = (least: number, most: number) => (typed: string) => {
  const number = /^\d+$/.test(typed.trim().replace(/[,_](?=\d{3})/g, ''))
    ? Number(typed.replace(/[,_]/g, ''))
    : NaN;
  return number >= least && number <= most ? number : invalid(`Give a whole number from ${least} to ${most}`);
};

export const oneOf =
  <Choice extends string>(choices: readonly Choice[]) =>
  (typed: string): Choice =>
    choices.find((choice) => choice === tidy(typed).toLowerCase().replace(/[ -]/g, '_')) ??
    invalid(`Choose from ${choices.join(', ')}`);

export async function userNamed(db: Database, username: string) {
  const credentials = await findCredentials(db, username);
  if (!credentials) throw new UsageError(`There is no user named ${username}`);
  return credentials;
}
