import { useEffect, useEffectEvent } from 'react';
import { captureBack } from './device/back-button';

/** Takes Android's Back while its component is mounted and `enabled` holds. The latest to take it wins. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => (enabled ? captureBack(() => goBack()) : undefined), [enabled]);
}
