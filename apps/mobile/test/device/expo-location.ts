import { deviceState } from '../support/device-state';

/** `answer` is what the user says when asked. `fix` is a point, or 'off' for location switched off, or 'never'. */
export const location = deviceState('location', () => ({
  status: 'undetermined',
  answer: 'granted',
  prompts: 0,
  fix: { lat: 42.35512, lng: -71.05634 },
}));

export const Accuracy = { Balanced: 3 };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };

export const getForegroundPermissionsAsync = async () => ({
  status: location.status,
  granted: location.status === 'granted',
});

export async function requestForegroundPermissionsAsync() {
  location.prompts++;
  if (location.status === 'undetermined') location.status = location.answer;
  return getForegroundPermissionsAsync();
}

export const getLastKnownPositionAsync = async () => null;

export async function getCurrentPositionAsync() {
  if (location.status !== 'granted') throw new Error('Not authorized to use location services');
  if (location.fix === 'off') throw new Error('Location services are disabled');
  if (location.fix === 'never') return new Promise(() => {});
  return { coords: { latitude: location.fix.lat, longitude: location.fix.lng } };
}
