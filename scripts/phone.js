// Metro, for a development build on a real phone.
import { main, mobileDir, run } from './lib/shell.js';
import { installDependencies } from './lib/targets.js';

await main(async () => {
  await installDependencies();
  await run('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
    cwd: mobileDir,
    env: { APP_ENV: 'development' },
  });
});
