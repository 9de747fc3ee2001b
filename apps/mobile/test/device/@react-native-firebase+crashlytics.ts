import { deviceState } from '../support/device-state';

/** `uploads` holds what the library would send: an error's message and stack as they are, and the user id. */
export const crashlytics = deviceState('crashlytics', () => ({
  linked: true,
  collecting: true,
  userId: '',
  uploads: [],
}));

export function recordError(_instance, { message, stack }) {
  crashlytics.uploads.push({ message, stack, userId: crashlytics.userId });
}

export const setUserId = async (_instance, userId) => void (crashlytics.userId = userId);

/** As in the library, the first instance installs a global handler, which hands on to the one before it. */
export function getCrashlytics() {
  if (!crashlytics.linked) throw new Error('Native module RNFBAppModule not found');
  const before = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (crashlytics.collecting)
      recordError(undefined, error instanceof Error ? error : { message: `Unknown Error: ${error}` });
    before(error, isFatal);
  });
  return { isCrashlyticsCollectionEnabled: crashlytics.collecting };
}
