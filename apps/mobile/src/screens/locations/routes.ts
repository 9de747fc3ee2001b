import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Locations: undefined;
  }
}

export const locationsScreens: Screens = {};
