import { AppState } from 'react-native';

/** Hears each return from the background. Face ID and system dialogs pass through `inactive` only, and are none. */
export function onReturn(listener: () => void): () => void {
  let wasAway = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasAway) listener();
    if (state !== 'inactive') wasAway = state === 'background';
  });
  return () => subscription.remove();
}
