import type { CardStatus, ReorderReason } from '@bank/contract/cards';
import type { CardOrder } from '@bank/contract/wire/cards';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    cards: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: GeneratedAlways<string>;
      accountId: string;
      last4: Generated<string>;
      status: Generated<CardStatus>;
      expiresOn: Generated<string>;
    };
    cardOrders: {
      id: Generated<string>;
      cardId: string;
      reason: ReorderReason;
      status: Generated<CardOrder['status']>;
      mailingAddress: GeneratedAlways<string>;
      replacementId: GeneratedAlways<string | null>;
      createdAt: Generated<string>;
    };
  }
}
