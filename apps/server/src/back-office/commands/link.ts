import type { Day } from '@bank/contract/days';
import type { Command } from 'commander';
import { UsageError } from '../../core/errors';
import { accounts } from '../../features/feed/kinds/accounts';
import { cards } from '../../features/feed/kinds/cards';
import { customers } from '../../features/feed/kinds/customers';
import { linkFile, linkRow } from '../../features/feed/link';
import { dayArgument, idArgument, lineArgument, userNamed } from '../arguments';
import { takingFeedFile, withFeedFile } from '../feed-file';
import type { AddCommands } from '../office';
import { bankAccount } from './ledger';

const LINKABLE = [
  { noun: 'customer', table: 'users', kind: customers, match: 'username' },
  { noun: 'account', table: 'accounts', kind: accounts, match: 'owner, type and last four digits' },
  { noun: 'card', table: 'cards', kind: cards, match: 'owner and last four digits' },
] as const;

export const linkCommands: AddCommands = (bank, office) => {
  const link = bank.command('link').description("give what is in the database already the core's ids");

  for (const { noun, table, kind, match } of LINKABLE) {
    const one = link.command(noun).description(`link one ${noun}`);
    if (noun === 'customer') one.argument('<name>', 'the username');
    else one.argument('<id>', `from "${noun} list"`, idArgument);
    one
      .argument('<core-id>', `its ${noun}_id in the files`, lineArgument)
      .action(async (named: string, coreId: string, { from: fedFrom }: { from?: Day }) => {
        const id = noun === 'customer' ? (await userNamed(office.db, named)).userId : named;
        if (noun === 'account') await bankAccount(office.db, id);
        if (!(await linkRow(office.db, { table, fedFrom }, id, coreId)))
          throw new UsageError(`There is no ${noun} ${id}`);
        office.print({ linked: 1 });
      });

    const all = takingFeedFile(link.command(`${noun}s`), `as for "import ${noun}s"`)
      .description(`link the ${noun}s that match a file's lines by ${match}`)
      .action(async (path: string, { from: fedFrom }: { from?: Day }, command: Command) => {
        const linked = await withFeedFile(office, command, path, (desk) =>
          linkFile(desk, { table, fedFrom }, kind),
        );
        office.print({ linked });
      });

    for (const command of noun === 'account' ? [one, all] : [])
      command.requiredOption(
        '--from <day>',
        'lines before it are in the ledger already, and add nothing',
        dayArgument,
      );
  }
};
