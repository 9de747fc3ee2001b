import type { Screens } from '../../navigation/routes';
import { LocationsScreen } from './LocationsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Locations: undefined;
  }
}

export const locationsScreens: Screens = { Locations: () => LocationsScreen };
