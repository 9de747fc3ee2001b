import type { ReactNode } from 'react';
import { useVerdict } from '../features/update-gate/application/watch';
import { UpdateRequiredScreen } from '../screens/update-gate/UpdateRequiredScreen';
import { Gate } from './Gate';

export function UpdateGate({ children }: { children: ReactNode }) {
  const verdict = useVerdict();
  return (
    <Gate open={verdict === 'open'} front={verdict === 'blocked' ? UpdateRequiredScreen : undefined}>
      {children}
    </Gate>
  );
}
