import { refusal, type Refusal } from './refusal';

/** A whole number of cents. Money is never a float. */
export type Cents = number & { readonly unit: 'cents' };

/** Money on the wire and in the database: what `numeric(14,2)` holds. */
export const DECIMAL_PATTERN = /^-?\d{1,12}(\.\d{1,2})?$/;

export function cents(count: number): Cents {
  if (!Number.isSafeInteger(count)) throw new RangeError('Not a whole number of cents');
  // Adding zero turns -0 into 0.
  return (count + 0) as Cents;
}

export function toCents(decimal: string): Cents {
  const parts = /^(-?)(\d+)(?:\.(\d{1,2}))?$/.exec(decimal);
  if (!parts) throw new RangeError('Not a decimal amount');
  const [, sign = '', whole = '', fraction = ''] = parts;
  return cents(Number(sign + whole + fraction.padEnd(2, '0')));
}

export function toDecimal(amount: Cents): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const negate = (amount: Cents): Cents => cents(-amount);

export const magnitude = (amount: Cents): Cents => cents(Math.abs(amount));

export const sum = (amounts: readonly Cents[]): Cents =>
  cents(amounts.reduce<number>((total, amount) => total + amount, 0));

/** `$1,250.00` or `-$1,250.00`; with `signed`, a credit gets a plus. */
export function formatMoney(amount: Cents, { signed = false } = {}): string {
  const sign = amount < 0 ? '-' : signed && amount > 0 ? '+' : '';
  return `${sign}$${toDecimal(magnitude(amount)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

export type TypedAmount = { amount: Cents; refusal?: undefined } | { amount?: undefined; refusal: Refusal };

const LONGEST_TYPED_AMOUNT = 40;

// Each captures the whole units, then the cents.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250.5 and 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,00
];

/** Reads an amount as people type it, and refuses one that could mean two things. */
export function parseTypedAmount(typed: string): TypedAmount {
  const refuse = (code: string, message: string) => ({ refusal: refusal(code, message, 'amount') });
  const tooLarge = refuse('amount_too_large', 'That amount is too large');
  const text = typed.normalize('NFKC').replace(/[−–]/g, '-').replace(/’/g, "'").trim();
  if (text === '') return refuse('amount_missing', 'Enter an amount');
  if (text.length > LONGEST_TYPED_AMOUNT) return tooLarge;

  const bare = text.replace(/^([-+]?)\s*(?:\$|usd)|(?:\$|usd)$/gi, '$1').trim();
  const digits = bare.replace(/^[-+]\s*/, '');
  const parts = /\d/.test(digits) ? SPELLINGS.map((spelling) => spelling.exec(digits)).find(Boolean) : null;
  if (!parts) {
    return /^\d*(?:,\d{3})*\.\d{3,}$/.test(digits)
      ? refuse('amount_decimals', 'Use at most 2 decimals, as in 1,250.00 or 1.25')
      : refuse('amount_unreadable', 'Enter an amount such as 12.50');
  }
  const whole = (parts[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const decimal = `${bare.startsWith('-') ? '-' : ''}${whole}.${parts[2] || '0'}`;
  return DECIMAL_PATTERN.test(decimal) ? { amount: toCents(decimal) } : tooLarge;
}
