/** Only a browser has a page to reload. */
export const reloadPage: (() => void) | undefined = undefined;
