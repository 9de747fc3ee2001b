import { useEffect, type ReactNode } from 'react';
import { noteUse } from '../../core/in-use';

export function UseDetector({ children }: { children: ReactNode }) {
  useEffect(() => {
    const listening = new AbortController();
    for (const event of ['pointerdown', 'keydown', 'wheel'])
      document.addEventListener(event, noteUse, { capture: true, passive: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
  return children;
}
