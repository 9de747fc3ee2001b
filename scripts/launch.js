// Installs and builds whatever the command needs, then becomes that command.
import { pathToFileURL } from 'node:url';
import { main, root } from './lib/shell.js';
import { buildEverything, buildServer, installDependencies } from './lib/targets.js';

await main(() =>
  process.argv[2] === 'sandbox' ? buildEverything() : installDependencies().then(buildServer),
);
await import(pathToFileURL(`${root}dist/server/cli.js`).href);
