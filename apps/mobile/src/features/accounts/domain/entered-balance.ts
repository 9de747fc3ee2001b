import { isCashType, type AccountType } from '@bank/contract/accounts';
import { magnitude, negate, type Cents } from '@bank/contract/money';

/**
 * A form asks for cash held or for debt owed, both positive. A phone's number pad has no minus, so the rare
 * other case, overdrawn or in credit, is the switch `opposite`.
 */
export interface EnteredBalance {
  amount: Cents;
  opposite: boolean;
}

export function toEntered(type: AccountType, balance: Cents): EnteredBalance {
  return { amount: magnitude(balance), opposite: isCashType(type) ? balance < 0 : balance > 0 };
}

export function fromEntered(type: AccountType, { amount, opposite }: EnteredBalance): Cents {
  if (isCashType(type)) return opposite ? negate(magnitude(amount)) : amount;
  return opposite ? magnitude(amount) : negate(amount);
}
