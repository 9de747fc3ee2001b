export const shareText = undefined;
