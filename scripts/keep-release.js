// Saves a database, a file store and a phone's storage as this release writes them. Later releases must open them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { main, mobileDir, root, run } from './lib/shell.js';

/** @type {{ version: string }} */
const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const env = { KEEP_RELEASE: version };

await main(async () => {
  await run('vitest', ['run', '--project=server', 'stored-data'], { env });
  await run('jest', ['--selectProjects=android', '--testPathPattern=stored-data'], { cwd: mobileDir, env });
  await run('prettier', ['--write', `apps/*/test/releases/${version}{,/*}.json`]);
});
