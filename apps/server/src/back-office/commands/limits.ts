import { toCents } from '@bank/contract/money';
import { checkPositive, LIMIT_NAMES, type MoneyLimits } from '@bank/contract/money-rules';
import { enforce } from '../../core/errors';
import { amountArgument } from '../arguments';
import type { AddCommands } from '../office';

export const limitCommands: AddCommands = (bank, office) => {
  bank
    .command('limits')
    .description('show or change the money limits; items already made stay as they are')
    .option('--transfer <amount>', 'for one transfer', amountArgument)
    .option('--payment <amount>', 'for one payment', amountArgument)
    .option('--daily-payment <amount>', "for a customer's payments of one day", amountArgument)
    .option('--deposit <amount>', 'for one check', amountArgument)
    .option('--daily-deposit <amount>', "for a customer's checks of one day", amountArgument)
    .action(async (changes: Partial<MoneyLimits>) => {
      for (const limit of Object.values(changes)) enforce(checkPositive(toCents(limit)));
      const limits = office.db.updateTable('moneyLimits').set({ onlyRow: true, ...changes });
      office.print(await limits.returning(LIMIT_NAMES).executeTakeFirstOrThrow());
    });
};
