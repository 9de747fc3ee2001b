import { PLATFORMS, type Platform } from '@bank/contract/access';
import { isBelowMinimum, isOlder } from '@bank/contract/versions';
import { Option } from 'commander';
import { inTransaction, type Database } from '../../core/database/connection';
import { UsageError } from '../../core/errors';
import { changeVersions, resolveStart } from '../../features/update-gate/policy-changes';
import { selectPolicies } from '../../features/update-gate/queries';
import { signInsByVersion } from '../../features/update-gate/usage';
import { oneOf } from '../arguments';
import type { AddCommands } from '../office';
import { asTable } from '../table';
import {
  httpsArgument,
  instantArgument,
  messageArgument,
  osVersionArgument,
  phoneArgument,
  versionArgument,
} from '../version-arguments';
import { printPolicies } from '../version-report';

interface Scope {
  platform?: Platform;
}

interface MinimumOptions extends Scope {
  from?: string;
  message?: string;
  dryRun?: true;
  force?: true;
}

type Settings = Scope &
  Partial<Record<'message' | 'supportPhone' | 'supportUrl' | 'storeUrl' | 'minOs', string>>;

const platformOption = (description = `only this one of ${PLATFORMS.join(', ')}`) =>
  new Option('--platform <platform>', description).argParser(oneOf(PLATFORMS));

/** Undefined leaves a column alone, and an empty text clears it. */
const column = (text: string | undefined) => (text === '' ? null : text);

/** A minimum that no store offers would lock everyone out. Lowering one is never refused. */
async function refuseUnpublished(db: Database, version: string, platform: Platform | undefined) {
  const policies = await selectPolicies(db)
    .where('platform', 'in', platform ? [platform] : ['ios', 'android'])
    .orderBy('platform')
    .execute();
  for (const { platform: name, minVersion, latestVersion } of policies) {
    if (!isOlder(minVersion, version) || (latestVersion && !isOlder(latestVersion, version))) continue;
    throw new UsageError(
      `${version} is above the latest published version for ${name} (${latestVersion ?? 'none recorded'}), so nobody could update to it. ` +
        'Record the release with "latest-version", or add --force',
    );
  }
}

async function countBlocked(db: Database, version: string, platform: Platform | undefined) {
  const inScope = (await signInsByVersion(db)).filter((row) => !platform || row.platform === platform);
  const total = (rows: typeof inScope) => rows.reduce((sum, { signIns }) => sum + signIns, 0);
  return {
    activeSignIns: total(inScope),
    blocked: total(inScope.filter((row) => isBelowMinimum(row.version, version))),
  };
}

export const versionCommands: AddCommands = (bank, office) => {
  bank
    .command('min-version')
    .description('block app versions below this one, or lower the minimum to let them back in')
    .argument('<semver>', 'such as 3.37.0', versionArgument)
    .addOption(platformOption())
    .option(
      '--from <instant>',
      "announce it now and enforce it from then (the bank's zone unless given)",
      instantArgument,
    )
    .option('--message <text>', 'shown to those who must update', messageArgument)
    .option('--dry-run', 'say how many it would block, and change nothing')
    .option('--force', 'allow a minimum above the latest published version')
    .action(async (version: string, { platform, from, message, dryRun, force }: MinimumOptions) => {
      const scheduledFrom = from && (await resolveStart(office.db, from));
      const counts = await countBlocked(office.db, version, platform);
      await inTransaction(office.db, async (db) => {
        if (!force) await refuseUnpublished(db, version, platform);
        if (dryRun) return;
        await changeVersions(
          db,
          platform,
          scheduledFrom ? { scheduledMinVersion: version, scheduledFrom } : { minVersion: version },
        );
        if (message !== undefined)
          await db
            .updateTable('appConfig')
            .set({ message: column(message) })
            .execute();
      });
      const effect = `${dryRun ? 'would block' : 'blocks'} ${counts.blocked} of ${counts.activeSignIns} active sign-ins`;
      await printPolicies(office, { ...counts, dryRun: dryRun ?? false }, [
        `${version} ${effect}${scheduledFrom ? ` from ${scheduledFrom}` : ''}.${dryRun ? ' Nothing was changed.' : ''}`,
      ]);
    });

  bank
    .command('unschedule')
    .description('withdraw a minimum that was announced with --from and is not yet in force')
    .addOption(platformOption("this platform's own, instead of the bank-wide one"))
    .action(async ({ platform }: Scope) => {
      await changeVersions(office.db, platform, { scheduledMinVersion: null, scheduledFrom: null });
      await printPolicies(office);
    });

  bank
    .command('latest-version')
    .description('record the newest version that the stores offer')
    .argument('<semver>', 'such as 3.37.0', versionArgument)
    .addOption(platformOption())
    .action(async (latestVersion: string, { platform }: Scope) => {
      await changeVersions(office.db, platform, { latestVersion });
      await printPolicies(office);
    });

  bank
    .command('app-config')
    .description('set what the update screen shows; "" clears a setting')
    .option('--message <text>', 'shown to those who must update', messageArgument)
    .option('--support-phone <number>', "the bank's phone number", phoneArgument)
    .option('--support-url <url>', "the bank's website", httpsArgument)
    .addOption(platformOption('the platform that the next two are for'))
    .option('--store-url <url>', "the app's page in the store", httpsArgument)
    .option(
      '--min-os <version>',
      'the oldest iOS or Android that the required version runs on',
      osVersionArgument,
    )
    .action(async ({ platform, message, supportPhone, supportUrl, storeUrl, minOs }: Settings) => {
      await inTransaction(office.db, async (db) => {
        if ((message ?? supportPhone ?? supportUrl) !== undefined) {
          const change = {
            message: column(message),
            supportPhone: column(supportPhone),
            supportUrl: column(supportUrl),
          };
          await db.updateTable('appConfig').set(change).execute();
        }
        if ((storeUrl ?? minOs) === undefined) return;
        if (!platform) throw new UsageError('--store-url and --min-os need --platform');
        const change = { storeUrl: column(storeUrl), minOsVersion: column(minOs) };
        await db.updateTable('appPlatforms').set(change).where('platform', '=', platform).execute();
      });
      await printPolicies(office);
    });

  bank
    .command('versions')
    .description('count active sign-ins by app version and platform')
    .option('--history', 'list every change to the policy instead')
    .action(async ({ history }: { history?: true }) => {
      if (history)
        return office.print(
          await office.db.selectFrom('appConfigHistory').selectAll().orderBy('id').execute(),
        );
      const policies = await selectPolicies(office.db).execute();
      const signIns = (await signInsByVersion(office.db)).map((row) => ({
        ...row,
        blocked: policies.some(
          ({ platform, minVersion }) => platform === row.platform && isBelowMinimum(row.version, minVersion),
        ),
      }));
      await printPolicies(office, { signIns }, [asTable(signIns)]);
    });
};
