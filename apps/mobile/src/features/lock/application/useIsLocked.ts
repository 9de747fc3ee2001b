export const useIsLocked = (): boolean => false;
