import { installApi } from './core/api/api';
import type { ApiClient } from './core/api/api-client';
import { watchConnectivity } from './core/api/connectivity-watch';
import { catchUpAfterWrites } from './core/store/catch-up';
import { startCrashReports } from './features/crash/application/crash-reports';
import { launchLock } from './features/lock/application/launch';
import { watchSignIn } from './features/lock/application/watch-sign-in';
import { watchForEndedSignIn } from './features/session/application/session';
import { followBankClock } from './features/update-gate/application/bank-clock';
import { watchPolicy } from './features/update-gate/application/watch';

/** Starts all that runs for the life of the process, before anything is drawn. Returns what stops its timers. */
export function startApp(client: ApiClient): () => void {
  startCrashReports();
  installApi(client);
  catchUpAfterWrites();
  watchForEndedSignIn();
  followBankClock();
  const stops = [launchLock(), watchSignIn(), watchConnectivity(), watchPolicy()];
  return () => stops.forEach((stop) => stop());
}
