import { deviceState } from '../support/device-state';

export const expoConfig = deviceState('constants', () => ({
  name: 'Marigold Bank',
  primaryColor: '#EF7725',
  version: '1.0.0',
  ios: { appStoreUrl: 'https://apps.apple.com/app/id1234567890' },
  android: { package: 'com.example.personalbanking' },
  extra: {},
}));

export default { expoConfig };
