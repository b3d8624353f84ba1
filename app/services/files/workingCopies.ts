/** The folder of a phone's cache for plain files, emptied at launch and sign-out. */
export const WORKING_COPIES = 'working-copies';
