import type { Point } from '@bank/contract/locations';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_TIMEOUT_MS = 8000;
const RECENT_MS = 2 * 60_000;

/** `unavailable`: allowed, but switched off on the phone, or with no fix in time. */
export type Position = { status: 'found'; point: Point } | { status: 'unasked' | 'denied' | 'unavailable' };

async function fix(): Promise<Position> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    // Google's accuracy dialog would send the app to the background, and coming back asks again.
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
  return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
}

/** Never prompts and never fails. The library has no timeout of its own. */
export async function currentPosition(): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted, status } = await getForegroundPermissionsAsync();
    if (!granted) return { status: status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied' };
    const late = new Promise<never>((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS)));
    return await Promise.race([fix(), late]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

/** Only from a tap: on Android each request sends the app to the background and back. */
export async function askForPosition(): Promise<void> {
  await requestForegroundPermissionsAsync().catch(() => undefined);
}
