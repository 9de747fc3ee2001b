import { LOCATION_KINDS } from '@bank/contract/locations';
import type { BankLocation } from '@bank/contract/wire/locations';
import { InvalidArgumentError } from 'commander';
import { UsageError } from '../../core/errors';
import { idArgument, lineArgument, oneOf } from '../arguments';
import type { AddCommands } from '../office';

const degreesArgument = (limit: number) => (typed: string) => {
  const text = typed.trim().replace('−', '-');
  if (/^[-+]?\d+(\.\d+)?$/.test(text) && Math.abs(Number(text)) <= limit) return Number(text);
  throw new InvalidArgumentError(`Give decimal degrees from -${limit} to ${limit}.`);
};

export const locationCommands: AddCommands = (bank, office) => {
  const location = bank.command('location').description('branches and ATMs');
  location
    .command('add')
    .description('add a branch or an ATM')
    .requiredOption('--kind <kind>', LOCATION_KINDS.join(', '), oneOf(LOCATION_KINDS))
    .requiredOption('--name <text>', 'as customers see it', lineArgument)
    .requiredOption('--address <text>', 'street, city, state and ZIP code', lineArgument)
    .requiredOption('--lat <degrees>', 'as in 42.3555', degreesArgument(90))
    .requiredOption('--lng <degrees>', 'negative in the west, as in -71.0565', degreesArgument(180))
    .requiredOption('--hours <text>', 'as in "Mon–Fri 9 AM–5 PM"', lineArgument)
    .action(async (fields: Omit<BankLocation, 'id'>) =>
      office.print(
        await office.db.insertInto('locations').values(fields).returningAll().executeTakeFirstOrThrow(),
      ),
    );
  location
    .command('list')
    .description('list them all')
    .action(async () =>
      office.print(await office.db.selectFrom('locations').selectAll().orderBy('name').execute()),
    );
  location
    .command('remove')
    .description('remove one that has closed')
    .argument('<id>', 'from "location list"', idArgument)
    .action(async (id: string) =>
      office.print(
        await office.db
          .deleteFrom('locations')
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow(() => new UsageError(`There is no location ${id}`)),
      ),
    );
};
