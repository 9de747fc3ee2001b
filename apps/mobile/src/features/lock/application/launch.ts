import { AppState, type AppStateStatus } from 'react-native';
import { reportError } from '../../../core/monitoring/reporter';
import { resumeSession, useSession } from '../../session/application/session';
import { sweepLastRun } from '../infrastructure/launch-sweep';
import { lock } from './lock';

const IDLE_CHECK_MS = 1000;

/** Tries again whatever the phone's storage refused. */
export const retryStorage = () => Promise.all([resumeSession(), lock.resume()]);

function follow(status: AppStateStatus): void {
  void lock.setPresence(status === 'background' || status === 'inactive' ? status : 'active');
  void resumeSession();
}

/** Once for the life of the process, so that no remount can skip the lock. Returns what stops its timer. */
export function launchLock(): () => void {
  useSession.subscribe((session) => void lock.follow(session.status === 'signedIn' ? session : undefined));
  AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  sweepLastRun().catch(reportError);
  const timer = setInterval(() => void lock.checkIdle(), IDLE_CHECK_MS);
  return () => clearInterval(timer);
}
