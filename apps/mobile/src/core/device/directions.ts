import type { Point } from '@bank/contract/locations';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

function directionsLink({ lat, lng, name }: Point & { name: string }): string {
  // Brackets would end the label of a geo: link.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
}

/** Opens the phone's maps app. Fails if it has none. */
export const openDirections = (to: Point & { name: string }): Promise<unknown> => openURL(directionsLink(to));
