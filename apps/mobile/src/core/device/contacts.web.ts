export const pickContact = undefined;
