import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Order, Tasks } from './tasks';

/** Always the built one, also when this file runs from the source. */
const WORKER = fileURLToPath(import.meta.url).replace(
  /^(.*)\/(?:apps|dist)\/server\/.*/,
  '$1/dist/server/worker.js',
);

const MAX_MEMORY_KB = 1024 * 1024;
const CPU_SECONDS: Record<keyof Tasks, number> = {
  encodeJpeg: 20,
  listPostalCodes: 20,
  previewPdf: 10,
  readPhoto: 60,
  readPdf: 60,
};
/** A busy machine may stretch a task to this many times its CPU time. */
const STRETCH = 10;

/**
 * Runs a heavy or untrusted task in a process of its own, which has none of the server's settings. The system holds
 * it to its limits, even if the server dies first, and gets all its memory back afterwards. The answer is undefined if
 * the task threw or passed a limit.
 */
export function runApart<Name extends keyof Tasks>(
  name: Name,
  args: Parameters<Tasks[Name]>,
  signal?: AbortSignal,
): Promise<Awaited<ReturnType<Tasks[Name]>> | undefined> {
  const limits = `ulimit -c 0; ulimit -t ${CPU_SECONDS[name]}; ulimit -d ${MAX_MEMORY_KB}`;
  const worker = spawn('/bin/sh', ['-c', `${limits}; exec nice -n 5 "$@"`, 'sh', process.execPath, WORKER], {
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: CPU_SECONDS[name] * STRETCH * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  return new Promise((resolve, reject) => {
    worker.on('error', reject);
    worker.once('close', () => resolve(undefined));
    worker.once('message', ({ result }: { result: Awaited<ReturnType<Tasks[Name]>> }) => {
      resolve(result);
      worker.kill('SIGKILL');
    });
    worker.send({ name, args } satisfies Order);
  });
}
