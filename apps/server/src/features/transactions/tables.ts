import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface TransactionsTable {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    accountId: string;
    userId: GeneratedAlways<string>;
    postedAt: Generated<string>;
    amount: string;
    description: string;
    status: Generated<'pending' | 'posted'>;
    note: string | null;
    noteVersion: GeneratedAlways<number>;
    isManual: GeneratedAlways<boolean>;
    alreadyCounted: Generated<boolean>;
    isTransfer: Generated<boolean>;
    isReversed: Generated<boolean>;
    reversalOf: GeneratedAlways<string | null>;
    searchText: GeneratedAlways<string>;
  }

  interface Tables {
    transactions: TransactionsTable;
  }
}
