import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Statements: undefined;
  }
}

export const statementsScreens: Screens = {};
