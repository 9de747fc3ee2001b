import { UsageError } from '../../core/errors';
import { movementColumns } from '../../features/movements/queries';
import { idArgument, lineArgument, oneOf } from '../arguments';
import type { AddCommands } from '../office';

const OUTCOMES = ['completed', 'failed'] as const;

export const movementCommands: AddCommands = (bank, office) => {
  bank
    .command('movement')
    .description('finish a transfer or payment')
    .argument('<id>', 'from "queue"', idArgument)
    .argument('<status>', OUTCOMES.join(' or '), oneOf(OUTCOMES))
    .option('--reason <text>', 'why it failed, as the customer sees it', lineArgument)
    .action(async (id: string, status: (typeof OUTCOMES)[number], { reason }: { reason?: string }) => {
      if (reason && status !== 'failed') throw new UsageError('--reason goes only with "failed"');
      office.print(
        await office.db
          .updateTable('moneyMovements')
          .set({ status, failureReason: reason })
          .where('id', '=', id)
          .returning(movementColumns)
          .executeTakeFirstOrThrow(() => new UsageError(`There is no movement ${id}`)),
      );
    });
};
