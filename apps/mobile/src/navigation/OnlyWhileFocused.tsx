import type { ReactNode } from 'react';

/** Phones detach the screens that are out of sight by themselves. */
export const OnlyWhileFocused = ({ children }: { children: ReactNode }) => children;
