import { refusal, type Refusal } from './refusal';
import { checkLine, tidy } from './text';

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

// Numbers and addresses copied from a contact card carry invisible direction marks.
const visible = (text: string | null | undefined) => tidy((text ?? '').replace(/\p{Cf}/gu, '')) || null;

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

export function checkPhone({ kind, phone, email }: PayeeDetails): Refusal | undefined {
  if (phone === null) {
    if (kind === 'company' || email !== null) return undefined;
    return refusal('contact_missing', 'Enter a phone number or an e-mail address', 'phone');
  }
  const digits = phone.replace(/\D/g, '').length;
  if (/^\+?[\d ().-]{7,30}$/.test(phone) && digits >= 7 && digits <= 15) return undefined;
  return refusal('phone_invalid', 'Enter a phone number such as (212) 555-0142', 'phone');
}

export function checkEmail({ email }: PayeeDetails): Refusal | undefined {
  if (email === null || (email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)))
    return undefined;
  return refusal('email_invalid', 'Enter an e-mail address such as name@example.com', 'email');
}

/** Takes the result of `tidyPayee`. */
export const checkPayee = (payee: PayeeDetails): Refusal | undefined =>
  checkPayeeName(payee.name) ?? checkAccountRef(payee) ?? checkPhone(payee) ?? checkEmail(payee);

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
