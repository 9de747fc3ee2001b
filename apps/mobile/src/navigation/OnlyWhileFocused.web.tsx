import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** A browser would let the keyboard reach a tab that lies behind another. Hidden this way, it keeps its scroll. */
export function OnlyWhileFocused({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}
