import { useEffectEvent, useLayoutEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

export function HardwareKeys({ onDigit, onErase }: HardwareKeysProps) {
  const read = useEffectEvent(({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
    if (ctrlKey || metaKey || altKey) return;
    if (key === 'Backspace') onErase();
    // A key that is held down would use up all five tries.
    else if (!repeat) onDigit(key);
  });
  // Before the pad is painted, so that no key is missed.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent) => read(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
  return null;
}
