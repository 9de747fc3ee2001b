import type { Environment } from './core/config';
import { stopRequested } from './core/signals';
import { startServer } from './server';

export async function serve(env: Environment): Promise<void> {
  const stopping = stopRequested();
  const server = await startServer(env);
  console.log(`Ready: ${server.url}`);
  await stopping;
  await server.stop();
}
