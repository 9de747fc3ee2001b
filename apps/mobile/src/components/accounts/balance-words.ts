import type { AccountType } from '@bank/contract/accounts';
import { formatMoney, magnitude, type Cents } from '@bank/contract/money';
import { i18n } from '../../core/i18n/i18n';
import { shownBalance } from '../../features/accounts/domain/overview';

/** Such as `$250.00 owed` or `$50.00 in credit`. */
export function balanceInWords(type: AccountType, balance: Cents): string {
  const { meaning } = shownBalance(type, balance);
  return i18n.t(`accounts.inWords.${meaning}`, { amount: formatMoney(magnitude(balance)) });
}
