import type { AccountType } from '@bank/contract/accounts';
import type { Account } from '@bank/contract/wire/accounts';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../kit/Icon';

export const ACCOUNT_LOOKS: Record<AccountType, { icon: IconName; tone: Tone }> = {
  checking: { icon: 'wallet-outline', tone: 'accent' },
  savings: { icon: 'leaf-outline', tone: 'success' },
  credit: { icon: 'card-outline', tone: 'info' },
  loan: { icon: 'document-text-outline', tone: 'purple' },
};

export const maskedNumber = ({ last4 }: Pick<Account, 'last4'>) => `••••\u00a0${last4}`;

/** How an account is named away from its own screen. */
export const accountTitle = (account: Account) => `${account.nickname} ${maskedNumber(account)}`;
