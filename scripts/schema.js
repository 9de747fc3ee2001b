// Writes schema.sql and the table types from the migrations. With --check, fails if they are out of date.
import { runTypeScript } from './lib/run-typescript.js';
import { main } from './lib/shell.js';
import { installDependencies } from './lib/targets.js';

await main(async () => {
  await installDependencies();
  await runTypeScript('scripts/schema/describe-schema.ts', process.argv.slice(2));
});
