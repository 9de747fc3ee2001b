import type { DepositStatus } from '@bank/contract/deposits';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    deposits: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: string;
      accountId: string;
      amount: string;
      frontPath: string;
      backPath: string;
      status: Generated<DepositStatus>;
      rejectReason: string | null;
      idempotencyKey: string | null;
      submittedAt: Generated<string>;
      submittedOn: Generated<string>;
    };
  }
}
