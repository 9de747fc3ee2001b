import { create } from 'zustand';
import { cancelSignedInCalls } from '../../../core/api/api';
import { forgetPushes } from '../../../core/device/notifications';
import { deviceEntry } from '../../../core/storage/device-storage';
import { readSecret, removeSecret, writeSecret } from '../../../core/storage/secrets';
import { createVault, inVault, openVault } from '../../../core/storage/vault';
import { wipeAllButUnsent, wipeUserStorage } from '../../../core/storage/wipe';
import type { InstallMarker, Session } from '../domain/session';
import { createSessionMachine } from '../domain/session-machine';
import { endOnServer } from './logout';
import { findUnsentWork } from './unsent-work';

const marker = deviceEntry<InstallMarker>('install');

export const useSession = create<Session>(() => ({ status: 'starting' }));

export const sessionMachine = createSessionMachine({
  readMarker: marker.read,
  writeMarker: marker.write,
  readToken: readSecret,
  writeToken: (name, value) =>
    inVault(() => (value === null ? removeSecret(name) : writeSecret(name, value))),
  openStorage: openVault,
  createStorage: createVault,
  findUnsent: findUnsentWork,
  erase: () => {
    forgetPushes();
    return wipeUserStorage();
  },
  eraseAllButUnsent: () => {
    forgetPushes();
    return wipeAllButUnsent();
  },
  cancelCalls: cancelSignedInCalls,
  endOnServer,
  publish: (session) => useSession.setState(session, true),
});
