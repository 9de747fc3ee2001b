export const shieldScreen = (): Promise<void> => Promise.resolve();
