import { openSettings } from 'expo-linking';

/** Opens this app's page in the phone's settings. Undefined where there is no such page. */
export const openAppSettings: (() => void) | undefined = () => void openSettings().catch(() => undefined);
