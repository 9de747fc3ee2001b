import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { root } from './shell.js';

const STAMP = '.built-from';

/** @param {string[]} inputs files and folders, from the root */
function hashOf(inputs) {
  const hash = createHash('sha256');
  /** @param {string} path */
  const add = (path) => {
    if (fs.statSync(path).isDirectory())
      for (const name of fs.readdirSync(path).sort()) add(join(path, name));
    else hash.update(relative(root, path)).update(fs.readFileSync(path));
  };
  for (const input of inputs) add(join(root, input));
  return hash.digest('hex');
}

/** @param {string} file */
const contentOf = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : undefined);

/**
 * Waits for the lock, so that launchers that start together build once.
 * @param {string} lock
 */
async function takeLock(lock) {
  fs.mkdirSync(dirname(lock), { recursive: true });
  for (;;) {
    try {
      return fs.writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST') throw error;
    }
    await pause(200);
    try {
      process.kill(Number(contentOf(lock)), 0);
    } catch {
      fs.rmSync(lock, { force: true });
    }
  }
}

/**
 * Runs `make` unless the output folder was made from the same inputs.
 * @param {{ label: string, inputs: string[], output: string, variant?: string }} target
 * @param {(output: string) => Promise<unknown>} make
 */
export async function refresh({ label, inputs, output, variant = '' }, make) {
  const stamp = join(root, output, STAMP);
  const wanted = hashOf(inputs) + variant;
  if (contentOf(stamp) === wanted) return;
  const lock = join(root, '.cache', `${output.replaceAll('/', '-')}.lock`);
  await takeLock(lock);
  try {
    if (contentOf(stamp) === wanted) return;
    console.error(label);
    await make(join(root, output));
    fs.writeFileSync(stamp, wanted);
  } finally {
    fs.rmSync(lock, { force: true });
  }
}

/**
 * Builds into a draft folder and renames it, so that nothing ever reads half a build.
 * @param {string} output
 * @param {(draft: string) => Promise<unknown>} build
 */
export async function publishByRename(output, build) {
  const [draft, previous] = [`${output}.draft`, `${output}.previous`];
  for (const folder of [draft, previous]) fs.rmSync(folder, { recursive: true, force: true });
  await build(draft);
  if (fs.existsSync(output)) fs.renameSync(output, previous);
  fs.renameSync(draft, output);
  fs.rmSync(previous, { recursive: true, force: true });
}
