#!/usr/bin/env node
import { UsageError } from './core/errors';

const USAGE = `Usage: personal-banking COMMAND

  sandbox   a private database, the demo bank, the API and the app's browser build
  serve     the API and its jobs, for a real bank
  bank      the back office (see: personal-banking bank --help)`;

const [command, ...args] = process.argv.slice(2);

// Each command loads only its own code, which keeps `bank` quick.
try {
  if (command === 'sandbox') await (await import('./sandbox/run')).runSandbox(process.env);
  else if (command === 'serve') await (await import('./serve')).serve(process.env);
  else if (command === 'bank')
    process.exitCode = await (await import('./back-office/run')).runBank(args, process.env);
  else if (command === '--help' || command === 'help') console.log(USAGE);
  else throw new UsageError(USAGE);
} catch (error) {
  console.error(error instanceof UsageError ? error.message : error);
  process.exitCode = 1;
}
