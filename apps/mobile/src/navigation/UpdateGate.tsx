import { useEffect, type ReactNode } from 'react';
import { useVerdict, watchPolicy } from '../features/update-gate/application/watch';

export function UpdateGate({ children }: { children: ReactNode }) {
  useEffect(watchPolicy, []);
  return useVerdict() === 'open' ? children : null;
}
