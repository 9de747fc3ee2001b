export const stackOptions = { headerShown: false } as const;
