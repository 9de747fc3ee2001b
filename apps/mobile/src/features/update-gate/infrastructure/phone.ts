import { isOsVersion } from '@bank/contract/versions';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** The store page that this build was made for. */
export function ownStorePage(): string | undefined {
  const { ios, android } = Constants.expoConfig ?? {};
  return Platform.select({
    ios: ios?.appStoreUrl,
    android: android?.package && `https://play.google.com/store/apps/details?id=${android.package}`,
  });
}

/** Undefined in a browser, and on a preview of Android, which reports a code name. */
export function phoneSystem(): { name: string; version: string } | undefined {
  const [name, version] =
    Platform.OS === 'android'
      ? ['Android', Platform.constants.Release]
      : ['iOS', Platform.OS === 'ios' && Platform.Version];
  return isOsVersion(version) ? { name, version } : undefined;
}

/** False when no link opens. `canOpenURL` is no help: it denies every scheme that the build does not declare. */
export async function openFirst(links: string[]): Promise<boolean> {
  for (const link of links) {
    const opened = await openURL(link).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
