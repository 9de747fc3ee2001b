import type { Screens } from '../../navigation/routes';

export const depositsScreens: Screens = {};
