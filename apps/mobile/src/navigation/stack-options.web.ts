/**
 * Under an opaque screen the browser build takes the others out of the layout, where a list measures its rows
 * as empty and loses its place. So they stay laid out, and `OnlyWhileFocused` hides them.
 */
export const stackOptions = { headerShown: false, presentation: 'transparentModal' } as const;
