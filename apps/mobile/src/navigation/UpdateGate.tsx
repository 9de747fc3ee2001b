import { useEffect, type ReactNode } from 'react';
import { useVerdict, watchPolicy } from '../features/update-gate/application/watch';
import { UpdateRequiredScreen } from '../screens/update-gate/UpdateRequiredScreen';
import { Gate } from './Gate';

export function UpdateGate({ children }: { children: ReactNode }) {
  useEffect(watchPolicy, []);
  const verdict = useVerdict();
  return (
    <Gate open={verdict === 'open'} front={verdict === 'blocked' ? UpdateRequiredScreen : undefined}>
      {children}
    </Gate>
  );
}
