/** The server that delivered the page also answers its calls. */
export const serverAddress: string = '';
