import { afterEach, expect, test, vi } from 'vitest';
import { exchange } from '../../src/core/api/transport';

// A real socket's buffers would swallow the whole upload at once, so the test reports the progress itself.
const requests = vi.hoisted(() => []);
vi.mock('axios', () => {
  const request = (config) =>
    new Promise((_, reject) => {
      requests.push(config);
      config.signal.addEventListener('abort', reject);
    });
  return { default: { create: () => ({ request }) } };
});

afterEach(() => vi.useRealTimers());

test('a slow upload goes on while it moves, and is given up 15 s after it stalls', async () => {
  vi.useFakeTimers();
  const onProgress = vi.fn();
  const files = { file: { uri: 'file:///receipt.jpg' } };
  const outcome = exchange('POST', '/upload', {}, { files, onProgress }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(0);
  const [{ signal, onUploadProgress, timeout }] = requests;
  for (let loaded = 1; loaded <= 6; loaded++) {
    await vi.advanceTimersByTimeAsync(14_000);
    onUploadProgress({ loaded, total: 10 });
  }
  expect([signal.aborted, timeout]).toEqual([false, undefined]);
  expect(onProgress).toHaveBeenLastCalledWith(6, 10);
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toMatchObject({ kind: 'network' });
});
