/** The folder of a phone's cache for plain files, which sign-out empties. */
export const WORKING_COPIES = 'working-copies';
