import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Alerts: undefined;
  }
}

export const alertsScreens: Screens = {};
