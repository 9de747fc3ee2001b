import type { Screens } from '../../navigation/routes';

export const movementsScreens: Screens = {};
