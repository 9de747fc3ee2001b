import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Search: undefined;
    Spending: undefined;
    TagRules: undefined;
  }
}

export const historyScreens: Screens = {};
