import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    ManageTags: undefined;
  }
}

export const tagsScreens: Screens = {};
