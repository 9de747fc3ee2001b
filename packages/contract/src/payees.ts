import { refusal, type Refusal } from './refusal';
import { checkLine, nameKey, tidy } from './text';

export const PAYEE_KINDS = ['company', 'person'] as const;
export type PayeeKind = (typeof PAYEE_KINDS)[number];

/** What the bank needs in order to pay someone. */
export interface PayeeDetails {
  kind: PayeeKind;
  name: string;
  accountRef: string | null;
  phone: string | null;
  email: string | null;
}

type TypedPayee = Pick<PayeeDetails, 'kind' | 'name'> & Partial<PayeeDetails>;

// Numbers and addresses copied from a contact card carry invisible marks.
const visible = (text: string | null | undefined) =>
  tidy((text ?? '').replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')) || null;

/** A payee as it is stored: trimmed, with null for a detail left blank. */
export const tidyPayee = ({ kind, name, accountRef, phone, email }: TypedPayee): PayeeDetails => ({
  kind,
  name: tidy(name),
  accountRef: visible(accountRef),
  phone: visible(phone?.normalize('NFKC').replace(/[‐-―]/g, '-')),
  email: visible(email),
});

export const checkPayeeName = (name: string) => checkLine(name, { field: 'name', label: 'Name', limit: 80 });

export function checkAccountRef({ kind, accountRef }: PayeeDetails): Refusal | undefined {
  if (kind === 'person' && accountRef === null) return undefined;
  return checkLine(accountRef ?? '', { field: 'accountRef', label: 'Account reference', limit: 40 });
}

/** With its country code, or undefined for a number that cannot be dialed. Without a `+` it is North American. */
function dialedNumber(phone: string): string | undefined {
  if (!/^\(?\+?[\d ().-]{7,30}$/.test(phone)) return undefined;
  const digits = phone.replace(/[^\d+]/g, '');
  const national = /^(?:\+?1)?([2-9]\d{9})$/.exec(digits)?.[1];
  if (national) return /^(\d)\1+$/.test(national) ? undefined : `+1${national}`;
  return /^\+[2-9]\d{6,14}$/.test(digits) ? digits : undefined;
}

export function checkPhone({ kind, phone, email }: PayeeDetails): Refusal | undefined {
  if (phone === null) {
    if (kind === 'company' || email !== null) return undefined;
    return refusal('contact_missing', 'Enter a phone number or an e-mail address', 'phone');
  }
  if (dialedNumber(phone)) return undefined;
  return refusal(
    'phone_invalid',
    'Enter a phone number such as (212) 555-0142, or one with + and its country code',
    'phone',
  );
}

export function checkEmail({ email }: PayeeDetails): Refusal | undefined {
  if (email === null || (email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)))
    return undefined;
  return refusal('email_invalid', 'Enter an e-mail address such as name@example.com', 'email');
}

/** Takes the result of `tidyPayee`. */
export const checkPayee = (payee: PayeeDetails): Refusal | undefined =>
  checkPayeeName(payee.name) ?? checkAccountRef(payee) ?? checkPhone(payee) ?? checkEmail(payee);

const identityOf = ({ kind, name, accountRef, phone, email }: PayeeDetails) =>
  JSON.stringify([
    kind,
    nameKey(name),
    accountRef && nameKey(accountRef).replace(/[ -]/g, ''),
    phone && (dialedNumber(phone) ?? phone),
    email?.toLowerCase(),
  ]);

/** The first payee with the same details, however they are spaced or capitalized. */
export function samePayee<Saved extends PayeeDetails>(
  saved: Saved[],
  payee: PayeeDetails,
): Saved | undefined {
  const identity = identityOf(payee);
  return saved.find((other) => identityOf(other) === identity);
}

/** A reference as it is shown outside its form: a number long enough to be a card's keeps only its last four digits. */
export const maskedAccountRef = (accountRef: string): string =>
  accountRef.replace(/(\d[ .-]?){12,}\d/g, (number) => `•••• ${number.replace(/\D/g, '').slice(-4)}`);

/** A payment goes only to the details that the user reviewed. */
export function checkPayeeUnchanged(
  current: PayeeDetails,
  reviewed: PayeeDetails | null | undefined,
): Refusal | undefined {
  const details = ['kind', 'name', 'accountRef', 'phone', 'email'] as const;
  if (!reviewed || details.every((detail) => current[detail] === reviewed[detail])) return undefined;
  return refusal(
    'payee_changed',
    "The payee's details have changed, so nothing was sent. Review the payment again",
  );
}
