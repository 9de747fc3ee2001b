import type { haptics as phoneHaptics } from './haptics';

const nothing = () => undefined;

export const haptics: typeof phoneHaptics = { tap: nothing, success: nothing, error: nothing };
