import { useEffect } from 'react';
import { restoreSession, useSession } from '../features/session/application/session';
import { SignInScreen } from '../screens/session/SignInScreen';
import { SignedInApp } from './SignedInApp';

export function SessionGate() {
  const session = useSession();
  useEffect(() => {
    if (session.status === 'starting') void restoreSession();
  }, [session.status]);
  if (session.status === 'starting') return null;
  return session.status === 'signedIn' ? <SignedInApp /> : <SignInScreen reason={session.reason} />;
}
