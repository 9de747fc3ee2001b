import { basename, join } from 'node:path';
import { root, run } from './shell.js';

/**
 * Bundles a TypeScript program with the source that it imports, and runs it.
 * @param {string} entry from the root
 * @param {string[]} [args]
 * @param {string} [node] the Node.js to run it with
 */
export async function runTypeScript(entry, args = [], node = process.execPath) {
  const { build } = await import('esbuild');
  // Two folders down, like the scripts whose idea of the root it shares.
  const outfile = join(root, `.cache/programs/${basename(entry, '.ts')}.js`);
  await build({
    absWorkingDir: root,
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    alias: { '@bank/contract': './packages/contract/src' },
  });
  await run(node, [outfile, ...args]);
}
