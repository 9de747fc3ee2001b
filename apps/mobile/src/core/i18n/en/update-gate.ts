export const updateGate = {} as const;
