import type { AccountType } from '@bank/contract/accounts';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    institutions: {
      id: Generated<string>;
      userId: string | null;
      name: string;
      nameKey: GeneratedAlways<string>;
      isHomeBank: Generated<boolean>;
    };
    accounts: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: string;
      institutionId: Generated<string>;
      nickname: string;
      type: AccountType;
      last4: string;
      availableBalance: Generated<string>;
      currentBalance: Generated<string>;
      currency: Generated<string>;
      isExternal: Generated<boolean>;
      balanceAsOf: string | null;
      updatedAt: Generated<string>;
    };
  }
}
