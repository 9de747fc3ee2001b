import { onApiError } from '../../../core/api/api';
import { identifyUser, reportError, startReporting } from '../../../core/monitoring/reporter';
import { useSession } from '../../session/application/session';

/** Reports carry the user's id while they are signed in, and nothing else about them. */
export function startCrashReports(): void {
  startReporting();
  onApiError(reportError);
  useSession.subscribe((session) => identifyUser('userId' in session ? session.userId : undefined));
}
