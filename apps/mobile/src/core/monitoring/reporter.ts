import { ApiError } from '../api/api-error';
import type { CrashService } from './crash-service';
import { openCrashService } from './crashlytics';
import { scrub } from './scrub';

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
    onHandled: () => void;
  }) => void;
}

let service: CrashService | undefined;

/** Being offline or refused by the bank is not a fault in the app. */
export function reportError(error: unknown): void {
  if (error instanceof ApiError && error.kind !== 'unexpected') return;
  service?.record(scrub(error));
}

export const identifyUser = (userId: string | undefined): void => service?.identify(userId ?? '');

export function startReporting(): void {
  service = openCrashService();
  if (!service) return;
  // Crashlytics has just installed a handler that uploads the message as it is, so ours goes in front of it.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => upload(scrub(error), isFatal));
  // Its own tracker watches a Promise library that Hermes does not use.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
    onHandled: () => undefined,
  });
}
