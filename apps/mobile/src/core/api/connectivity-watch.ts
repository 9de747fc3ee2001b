import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { refreshAfterReconnecting } from '../query/query-client';
import { api } from './api';
import { connectivity, onReconnect, setOnline } from './connectivity';

const PROBE_INTERVAL_MS = 3000;

/** Keeps asking our own server while offline, and catches up once it answers. */
export function watchConnectivity(): () => void {
  let probing = false;
  const probe = () => {
    if (probing || connectivity.getState().online || AppState.currentState === 'background') return;
    probing = true;
    // The call itself reports whether the bank answered.
    void api
      .call('GET /health')
      .catch(() => undefined)
      .finally(() => (probing = false));
  };
  // NetInfo's own probe would go to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOnline(false) : probe(),
  );
  const stopRefreshing = onReconnect(refreshAfterReconnecting);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const timer = setInterval(probe, PROBE_INTERVAL_MS);
  return () => {
    stopNetInfo();
    stopRefreshing();
    appState.remove();
    clearInterval(timer);
  };
}
