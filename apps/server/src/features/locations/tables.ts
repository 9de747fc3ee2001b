import type { BankLocation } from '@bank/contract/wire/locations';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    locations: Omit<BankLocation, 'id'> & { id: Generated<string> };
  }
}
