import type { Day } from '@bank/contract/days';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    statements: {
      id: Generated<string>;
      accountId: string;
      periodMonth: Day;
      openingBalance: string;
      closingBalance: string;
      filePath: string;
    };
    statementEntries: { transactionId: string; accountId: string; periodMonth: Day; amount: string };
  }
}
