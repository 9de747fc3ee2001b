import { InvalidArgumentError } from 'commander';
import { inTransaction } from '../../core/database/connection';
import { bankName } from '../../features/accounts/queries';
import { lineArgument } from '../arguments';
import type { AddCommands } from '../office';

interface Details {
  name?: string;
  timeZone?: string;
  routingNumber?: string;
}

/** The ABA's check: the digits, weighted 3, 7 and 1 in turn, add up to a multiple of ten. */
function routingNumberArgument(typed: string): string {
  const digits = typed.replace(/[\s-]/g, '');
  const weighted = [...digits].reduce(
    (total, digit, place) => total + Number(digit) * Number('371'[place % 3]),
    0,
  );
  if (/^\d{9}$/.test(digits) && weighted % 10 === 0) return digits;
  throw new InvalidArgumentError('Give the nine digits, and check them: these do not add up.');
}

function timeZoneArgument(typed: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: typed.trim() }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give a zone such as America/Chicago.');
  }
}

export const detailCommands: AddCommands = (bank, office) => {
  bank
    .command('details')
    .description("show or change the bank's own details")
    .option('--name <name>', 'as customers see it', lineArgument)
    .option('--time-zone <zone>', 'decides the bank\'s "today"', timeZoneArgument)
    .option('--routing-number <digits>', "shown with an account's number", routingNumberArgument)
    .action(async ({ name, timeZone, routingNumber }: Details) => {
      const details = await inTransaction(office.db, async (db) => {
        if (name) await db.updateTable('institutions').set({ name }).where('isHomeBank', '=', true).execute();
        const settings = db.updateTable('appConfig').set({ onlyRow: true, timeZone, routingNumber });
        return {
          name: await bankName(db),
          ...(await settings.returning(['timeZone', 'routingNumber']).executeTakeFirst()),
        };
      });
      office.print(details);
    });
};
