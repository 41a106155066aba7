/** Moves the keyboard focus to the visible screen. Only a browser has a tab order to skip. */
export const focusContent: (() => void) | undefined = undefined;
