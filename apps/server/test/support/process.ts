import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from '../../../../scripts/lib/shell.js';
import { openPool } from '../../src/core/database/connection';
import { runningSandboxSettings } from '../../src/sandbox/data-dir';
import { freePort } from '../../src/sandbox/postgres/cluster';
import { operator } from './operator';

export const BUILT_COMMAND = process.env.BUILT_COMMAND ?? join(root, 'dist/server/cli.js');

/** Runs `sandbox` or `serve` from a build, and resolves once it says that it is ready. */
export async function startCommand(
  name,
  env,
  { command = BUILT_COMMAND, under = [], onOutput = () => {} } = {},
) {
  const [program, ...args] = [...under, process.execPath, command, name];
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        onOutput(String(chunk));
        output = (output + chunk).slice(-20_000);
        const ready = /^Ready: (\S+)\n/m.exec(output);
        if (ready) resolve(ready[1]);
      });
    }
    exited.then(() => reject(new Error(`${name} ended early:\n${output}`)));
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, pid: child.pid, output: () => output, stop };
}

/** The real sandbox in a scratch folder, with the bank's side of it. */
export async function startSandbox(settings = {}, command?) {
  const dataDir = mkdtempSync(join(tmpdir(), 'bank-sandbox-'));
  const env = { DATA_DIR: dataDir, PORT: String(await freePort()), ...settings };
  let running, pool;
  const start = async () => {
    running = await startCommand('sandbox', env, { command });
    pool = openPool({ connectionString: runningSandboxSettings(env).DATABASE_URL });
  };
  const stop = (signal?) => pool.end().then(() => running.stop(signal));
  await start();
  return {
    ...operator({ url: () => running.url, env: () => env, pool: () => pool }),
    url: running.url,
    dataDir,
    pool: () => pool,
    process: () => running,
    restart: (signal?) => stop(signal).then(start),
    async discard() {
      await stop();
      const cluster = join(dataDir, 'postgres');
      if (existsSync(cluster)) rmSync(realpathSync(cluster), { recursive: true });
      rmSync(dataDir, { recursive: true });
    },
  };
}
