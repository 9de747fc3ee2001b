import type { Screens } from '../../navigation/routes';

export const lockScreens: Screens = {};
