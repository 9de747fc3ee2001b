import type { Screens } from '../../navigation/routes';
import { UnsentScreen } from './UnsentScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Unsent: undefined;
  }
}

export const draftsScreens: Screens = { Unsent: () => UnsentScreen };
