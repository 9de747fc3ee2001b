import type { Screens } from '../../navigation/routes';
import { AlertScreen } from './AlertScreen';
import { AlertsScreen } from './AlertsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Alerts: undefined;
    Alert: { alertId?: string };
  }
}

export const alertsScreens: Screens = { Alerts: () => AlertsScreen, Alert: () => AlertScreen };
