import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import type { CrashService } from './crash-service';

/** Undefined in a build without Firebase, and in a debug build, where Crashlytics collects nothing. */
export function openCrashService(): CrashService | undefined {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return undefined;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- without its native half, the import itself throws
    const library = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = library.getCrashlytics();
    if (!crashlytics.isCrashlyticsCollectionEnabled) return undefined;
    return {
      record: (error) => library.recordError(crashlytics, error),
      identify: (userId) => void library.setUserId(crashlytics, userId).catch(() => undefined),
    };
  } catch {
    return undefined;
  }
}
