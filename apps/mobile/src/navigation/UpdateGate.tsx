import type { ReactNode } from 'react';

export const UpdateGate = ({ children }: { children: ReactNode }) => children;
