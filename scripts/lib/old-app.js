import fs from 'node:fs';
import { join } from 'node:path';
import { refresh } from './freshness.js';
import { root, run } from './shell.js';

/** Release 1.1.0. */
const LAST_RELEASE = '2672c32';
const CHECKOUT = '.cache/last-release';

/** The last release with its own app and browser tests, and today's way to start and operate a server. */
const checkOutLastRelease = () =>
  refresh(
    { label: 'Building the last release', inputs: [], variant: LAST_RELEASE, output: CHECKOUT },
    async (cwd) => {
      fs.rmSync(cwd, { recursive: true, force: true });
      await run('git', ['clone', '--quiet', '--no-checkout', root, cwd]);
      await run('git', ['checkout', '--quiet', LAST_RELEASE], { cwd });
      await run(process.execPath, ['scripts/build.js'], { cwd });
      fs.rmSync(join(cwd, 'apps/server/test'), { recursive: true });
      fs.symlinkSync(join(root, 'apps/server/test'), join(cwd, 'apps/server/test'));
    },
  );

export async function testOldApp() {
  await checkOutLastRelease();
  const cwd = join(root, CHECKOUT);
  // The sandbox serves the browser build that lies beside it.
  const mixed = join(root, '.cache/old-app/dist');
  fs.rmSync(mixed, { recursive: true, force: true });
  fs.cpSync(join(cwd, 'dist/web'), join(mixed, 'web'), { recursive: true });
  fs.cpSync(join(root, 'dist/server'), join(mixed, 'server'), { recursive: true });
  await run(join(cwd, 'node_modules/.bin/playwright'), ['test', '--grep=acceptance'], {
    cwd,
    env: { BUILT_COMMAND: join(mixed, 'server/cli.js') },
  });
}
