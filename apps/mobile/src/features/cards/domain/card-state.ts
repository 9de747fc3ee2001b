import { isCardInUse, type CardStatus } from '@bank/contract/cards';
import type { Day } from '@bank/contract/days';
import type { DebitCard } from '@bank/contract/wire/cards';

/** `isUnconfirmed` lasts from a change whose answer was lost until the bank next gives the card. */
export type HeldCard = DebitCard & { isUnconfirmed?: true };

export type CardState = CardStatus | 'expired' | 'unconfirmed';

export function cardState({ status, expiresOn, isUnconfirmed }: HeldCard, today: Day): CardState {
  if (isUnconfirmed) return 'unconfirmed';
  return isCardInUse(status) && expiresOn < today ? 'expired' : status;
}
