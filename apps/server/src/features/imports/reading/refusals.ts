import { MAX_IMPORT_ROWS } from '@bank/contract/imports';
import { HttpError } from '../../../core/errors';
import { cleanText } from './descriptions';

const LONGEST_QUOTE = 60;

export function quoted(text: string): string {
  const letters = [...cleanText(text.slice(0, 4 * LONGEST_QUOTE))];
  return `“${letters.slice(0, LONGEST_QUOTE).join('')}${letters.length > LONGEST_QUOTE ? '…' : ''}”`;
}

export const unreadable = (message: string) =>
  new HttpError(422, { code: 'import_unreadable', message, field: 'file' });

export const notAStatement = (whatItIs: string) =>
  unreadable(`${whatItIs}. On your bank's site, download the account's activity as OFX, QFX or CSV`);

const CURRENCY = new RegExp(
  `[€£¥₹₩]|\\b(${Intl.supportedValuesOf('currency').join('|')})\\b|\\b(CA?|AU?|NZ|MX)\\$`,
);

/** The code or symbol of a currency in a heading or an amount. */
export const currencyIn = (text: string): string | undefined => CURRENCY.exec(text)?.[0];

export const isDollars = (currency: string): boolean => /^(|usd|(us)?\$|us dollars?|840)$/i.test(currency);

export function requireDollars(currency = ''): void {
  if (isDollars(currency)) return;
  const message = `This file is in ${quoted(currency)}. Only accounts in US dollars can be imported`;
  throw new HttpError(422, { code: 'import_currency', message, field: 'file' });
}

export function requireWithinLimit(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROWS) return;
  const message = `A file can have at most ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Download a shorter period`;
  throw new HttpError(413, { code: 'file_too_large', message, field: 'file' });
}
