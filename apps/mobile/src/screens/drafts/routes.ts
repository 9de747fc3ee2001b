import type { Screens } from '../../navigation/routes';

export const draftsScreens: Screens = {};
