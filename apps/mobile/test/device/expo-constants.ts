import { deviceState } from '../support/device-state';

export const expoConfig = deviceState('constants', () => ({
  name: 'Marigold Bank',
  version: '1.0.0',
  extra: {},
}));

export default { expoConfig };
