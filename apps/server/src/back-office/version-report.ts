import { selectPolicies } from '../features/update-gate/queries';
import type { Office } from './office';
import { asTable } from './table';

/** Prints a command's own result, then what is now in force on each platform. */
export async function printPolicies(
  office: Office,
  result: object = {},
  lines: string[] = [],
): Promise<void> {
  const { minVersion, latestVersion, message, supportPhone, supportUrl } = await selectPolicies(office.db)
    .where('platform', 'is', null)
    .executeTakeFirstOrThrow();
  const platforms = await office.db
    .selectFrom('versionPolicies')
    .select(['platform', 'minVersion', 'latestVersion', 'scheduled', 'minOsVersion', 'storeUrl'])
    .where('platform', 'is not', null)
    .orderBy('platform')
    .execute();
  const table = platforms.map((row) => ({
    ...row,
    scheduled: row.scheduled?.map((next) => `${next.minVersion} from ${next.from}`),
  }));
  const shown = { message, supportPhone, supportUrl };
  const warning =
    supportPhone && supportUrl
      ? []
      : ['Blocked customers have no phone number or website to turn to. See "app-config".'];
  office.print(
    { ...result, minVersion, latestVersion, ...shown, platforms },
    [...lines, asTable(table), asTable(shown), ...warning].join('\n\n'),
  );
}
