import { availableParallelism } from 'node:os';
import { FOR_COMPILERS, mobileDir, run } from './shell.js';

/**
 * Bundles the app into `output`.
 * @param {string} output
 * @param {{ platforms: string[], env: Record<string, string>, flags?: string[] }} options
 */
export function expoExport(output, { platforms, env, flags = [] }) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  // Metro would leave a core idle, which on two cores is half of them.
  const workers = ['--max-workers', String(availableParallelism())];
  return run('expo', ['export', ...targets, ...workers, '--output-dir', output, ...flags], {
    cwd: mobileDir,
    env: { ...FOR_COMPILERS, ...env },
    quiet: true,
  });
}
