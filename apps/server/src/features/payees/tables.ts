import type { PayeeDetails } from '@bank/contract/payees';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    payees: PayeeDetails & { id: Generated<string>; userId: string };
  }
}
