/** Null on a phone, where all the code is already at hand. */
export const reloadApp: (() => void) | null = null;
