export const openAppSettings: (() => void) | undefined = undefined;
