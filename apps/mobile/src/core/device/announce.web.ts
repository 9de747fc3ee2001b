/** A browser reads out what has the role of an alert or a status by itself. */
export const announce = (_text: string): void => undefined;
