import { sql } from 'kysely';
import { UsageError } from '../../core/errors';
import { wholeNumberArgument } from '../arguments';
import type { AddCommands } from '../office';

export const backupCommands: AddCommands = (bank, office) => {
  const backup = bank.command('backup').description('keep files in place while a backup is made');

  backup
    .command('start')
    .description('stop deleting files, so that each row in a dump keeps its file until it is copied')
    .option('--hours <hours>', 'when to resume if the backup never finishes', wholeNumberArgument(1, 168), 24)
    .action(async ({ hours }: { hours: number }) => {
      const filesKeptUntil = sql<string>`now() + make_interval(hours => ${hours})`;
      const hold = office.db
        .insertInto('runningBackup')
        .values({ filesKeptUntil })
        .onConflict((conflict) => conflict.column('onlyRow').doUpdateSet({ filesKeptUntil }))
        .returning('filesKeptUntil');
      office.print(await hold.executeTakeFirstOrThrow());
    });

  backup
    .command('finish')
    .description('delete files again; fails if they were not kept until now')
    .action(async () => {
      await office.db
        .deleteFrom('runningBackup')
        .where('filesKeptUntil', '>', sql<string>`now()`)
        .returning('filesKeptUntil')
        .executeTakeFirstOrThrow(
          () =>
            new UsageError(
              'Files were not being kept, so this backup may lack some. Run "backup start" and make it again',
            ),
        );
      office.print({ whole: true }, 'Files were kept throughout the backup');
    });
};
