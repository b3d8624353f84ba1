/** A fault in the host's set-up, printed as one line with no stack trace. */
export class HostError extends Error {}
