/** Gives the way to stop asking. Only a web page can be reloaded or closed. */
export const askBeforeUnload: () => () => void = () => () => {};
