import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Search: undefined;
    Spending: undefined;
    TagRules: undefined;
    TagPage: { tagId: string };
  }
}

export const historyScreens: Screens = {};
