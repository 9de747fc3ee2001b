import type { AccountType } from '@bank/contract/accounts';
import type { ImportQuestion } from '@bank/contract/wire/imports';
import { cleanText } from './descriptions';
import { notAStatement } from './refusals';

const MOST_ACCOUNTS = 50;

const TYPE_WORDS: [RegExp, AccountType][] = [
  [/checking/i, 'checking'],
  [/saving|money ?(mrkt|market)|^cd$/i, 'savings'],
  [/loan|mortgage/i, 'loan'],
  [/credit ?(card|line)|card ?(member|no|number)|purchased by/i, 'credit'],
];

export const typeNamedIn = (text: string): AccountType | undefined =>
  TYPE_WORDS.find(([words]) => words.test(text))?.[1];

/** Of a number, whole or masked, or of a name such as `Fund (2290)`. */
export const last4Of = (account: string): string | undefined =>
  /(\d{4})\)?$/.exec(account.replace(/(?<=\d)[ -](?=\d)/g, ''))?.[1];

/** What may be shown and stored of an account's number. */
export const masked = (account: string): string =>
  cleanText(account.slice(-60)).replace(/^[\w~|* -]*\d[\w~|*-]*(?=\w{4}$)/, '•••• ');

/** Which of a file's accounts to read, or the question that settles it. `accounts` maps each id to its type. */
export function chooseAccount(
  accounts: Map<string, AccountType | undefined>,
  choice: string | undefined,
): string | ImportQuestion {
  const ids = [...accounts.keys()];
  if (ids.length <= 1) return ids[0] ?? '';
  if (choice !== undefined && accounts.has(choice)) return choice;
  if (ids.length > MOST_ACCOUNTS) throw notAStatement(`This file holds more than ${MOST_ACCOUNTS} accounts`);
  const [meant, rival] = ids.filter((id) => choice && [masked(id), last4Of(id)].includes(choice));
  if (meant !== undefined && rival === undefined) return meant;
  return {
    choice: 'sourceAccount',
    message: 'This file holds several accounts. Which one do you want?',
    options: [...accounts].map(([id, type]) => ({
      value: id,
      label: `${masked(id) || 'Unnamed'}${type ? `, ${type}` : ''}`,
    })),
  };
}
