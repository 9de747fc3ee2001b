import type { LockPorts } from '../domain/lock';

const unsupported = () => Promise.reject(new Error('A browser has no keystore to bind to biometrics'));

export const biometrics: LockPorts['biometrics'] = {
  kind: () => Promise.resolve(undefined),
  enrol: unsupported,
  release: unsupported,
  forget: () => Promise.resolve(),
};
