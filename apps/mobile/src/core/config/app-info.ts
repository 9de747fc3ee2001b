import type { Platform as AppPlatform } from '@bank/contract/access';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const appInfo = {
  bankName: Constants.expoConfig?.name ?? '',
  version: Constants.expoConfig?.version ?? '0.0.0',
  platform: Platform.OS as AppPlatform,
};
