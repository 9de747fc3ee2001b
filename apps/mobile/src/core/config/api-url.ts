import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

// There is no default host, and a release never talks in the clear.
if (typeof configured !== 'string' || !(__DEV__ || configured.startsWith('https://'))) {
  throw new Error('This build needs API_URL, and a release needs it to be https');
}

export const apiUrl: string = configured;
