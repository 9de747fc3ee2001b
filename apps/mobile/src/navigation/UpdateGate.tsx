import { useEffect, type ReactNode } from 'react';
import { useVerdict, watchPolicy } from '../features/update-gate/application/watch';
import { UpdateRequiredScreen } from '../screens/update-gate/UpdateRequiredScreen';

/** Replaces the app instead of covering it, so that Back, links and notifications have no navigator to reach. */
export function UpdateGate({ children }: { children: ReactNode }) {
  useEffect(watchPolicy, []);
  const verdict = useVerdict();
  if (verdict === 'undecided') return null;
  return verdict === 'blocked' ? <UpdateRequiredScreen /> : children;
}
