import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { errorCode, UsageError } from '../../core/errors';
import { depositColumns } from '../../features/deposits/deposits';
import { idArgument, lineArgument, oneOf } from '../arguments';
import type { AddCommands, Office } from '../office';

const ACTIONS = ['under_review', 'accepted', 'rejected', 'images'] as const;
type Action = (typeof ACTIONS)[number];

const missing = (id: string) => () => new UsageError(`There is no deposit ${id}`);

async function saveImages({ db, files }: Office, id: string, folder: string) {
  const { frontPath, backPath } = await db
    .selectFrom('deposits')
    .select(['frontPath', 'backPath'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(missing(id));
  const unwritable = (error: unknown) => {
    throw new UsageError(`Cannot write to ${folder} (${errorCode(error) ?? 'unknown error'})`);
  };
  await mkdir(folder, { recursive: true }).catch(unwritable);
  const save = async (side: string, path: string) => {
    const image = await files.read(path);
    if (!image) throw new UsageError(`The ${side} image is not in the file store. Check FILES_DIR or S3_URL`);
    const target = resolve(folder, `${id}-${side}.jpg`);
    // A check shows an account number and a signature.
    await writeFile(target, image, { mode: 0o600 }).catch(unwritable);
    return target;
  };
  return { front: await save('front', frontPath), back: await save('back', backPath) };
}

export const depositCommands: AddCommands = (bank, office) => {
  bank
    .command('deposit')
    .description('review a check deposit, or save its images')
    .argument('<id>', 'from "queue"', idArgument)
    .argument('<action>', ACTIONS.join(', '), oneOf(ACTIONS))
    .argument('[dir]', 'where "images" saves the front and back')
    .option('--reason <text>', 'why it is rejected, as the customer sees it', lineArgument)
    .action(
      async (id: string, action: Action, folder: string | undefined, { reason }: { reason?: string }) => {
        if (reason && action !== 'rejected') throw new UsageError('--reason goes only with "rejected"');
        if (action === 'images') {
          if (!folder) throw new UsageError('Name the folder to save the images in');
          return office.print(await saveImages(office, id, folder));
        }
        if (action === 'rejected' && !reason)
          throw new UsageError('Give the customer a reason with --reason');
        office.print(
          await office.db
            .updateTable('deposits')
            .set({ status: action, rejectReason: reason })
            .where('id', '=', id)
            .returning(depositColumns)
            .executeTakeFirstOrThrow(missing(id)),
        );
      },
    );
};
