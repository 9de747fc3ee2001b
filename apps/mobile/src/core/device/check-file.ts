/** Undefined on a phone, where a check must be photographed. */
export const pickCheckFile: (() => Promise<string | undefined>) | undefined = undefined;
