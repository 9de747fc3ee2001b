import { LIMIT_NAMES, type MoneyLimits } from '@bank/contract/money-rules';
import type { Database } from '../../core/database/connection';

export const readMoneyLimits = (db: Database): Promise<MoneyLimits> =>
  db.selectFrom('moneyLimits').select(LIMIT_NAMES).executeTakeFirstOrThrow();
