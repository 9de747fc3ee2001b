import { deviceState } from '../support/device-state';

const network = deviceState('netinfo', () => ({ isConnected: true, listeners: new Set() }));

export function setConnected(isConnected) {
  network.isConnected = isConnected;
  for (const listener of network.listeners) listener({ isConnected });
}

export default {
  configure() {},
  addEventListener(listener) {
    network.listeners.add(listener);
    listener({ isConnected: network.isConnected });
    return () => network.listeners.delete(listener);
  },
};
