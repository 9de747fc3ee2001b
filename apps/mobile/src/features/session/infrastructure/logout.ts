import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { onReconnect } from '../../../core/api/connectivity';

/** Offline, the token waits in memory alone for the connection: the wipe leaves none on disk. */
export function endOnServer(refreshToken: string): void {
  api.call('POST /auth/logout', { body: { refreshToken } }).catch((error: unknown) => {
    if (!(error instanceof ApiError) || error.kind !== 'network') return;
    const stop = onReconnect(() => {
      stop();
      endOnServer(refreshToken);
    });
  });
}
