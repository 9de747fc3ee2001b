import { setTimeout as pause } from 'node:timers/promises';
import type { Platform } from '@bank/contract/access';
import { loggable } from '../../core/errors';
import type { Services } from '../../core/services';

const FRESH_MS = 1000;
const PATIENCE_MS = 1000;

/**
 * Each platform's minimum, read at most once a second. When a read fails or hangs, the last good values stand,
 * and before the first good read there is no minimum.
 */
export function minimumReader({ db, log }: Services) {
  let minimums = new Map<Platform | null, string>();
  let freshUntil = 0;
  let reading: Promise<void> | undefined;

  async function read() {
    try {
      const rows = await db.selectFrom('versionPolicies').select(['platform', 'minVersion']).execute();
      minimums = new Map(rows.map(({ platform, minVersion }) => [platform, minVersion]));
    } catch (error) {
      log.warn({ error: loggable(error) }, 'could not read the minimum app version');
    }
    freshUntil = performance.now() + FRESH_MS;
    reading = undefined;
  }

  return async (platform: Platform | null): Promise<string | undefined> => {
    if (performance.now() >= freshUntil) {
      await (reading ??= Promise.race([read(), pause(PATIENCE_MS, undefined, { ref: false })]));
    }
    return minimums.get(platform);
  };
}
