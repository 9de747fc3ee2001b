import { listPushes } from '../../features/alerts/push-history';
import { userNamed } from '../arguments';
import type { AddCommands } from '../office';
import { asTable } from '../table';

export const pushCommands: AddCommands = (bank, office) => {
  bank
    .command('pushes <name>')
    .description("list a user's alert firings, each with its delivery state")
    .action(async (name: string) => {
      const pushes = await listPushes(office.db, (await userNamed(office.db, name)).userId);
      const brief = pushes.map(({ createdAt, state, body, deliveries }) => ({
        createdAt,
        state,
        body,
        phones: deliveries.map(({ platform, state, detail }) =>
          [platform, state, detail].filter(Boolean).join(' '),
        ),
      }));
      office.print(pushes, asTable(brief));
    });
};
