import type { MovementKind, MovementStatus } from '@bank/contract/movements';
import type { PayeeDetails } from '@bank/contract/payees';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    moneyMovements: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      userId: string;
      kind: MovementKind;
      fromAccountId: string;
      toAccountId: string | null;
      payeeId: string | null;
      payee: GeneratedAlways<PayeeDetails | null>;
      amount: string;
      scheduledFor: string;
      status: Generated<MovementStatus>;
      failureReason: string | null;
      failureSeen: Generated<boolean>;
      confirmationCode: GeneratedAlways<string>;
      idempotencyKey: string | null;
      createdAt: GeneratedAlways<string>;
    };
  }
}
