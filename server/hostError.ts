import {driverError} from './database/errors';

/** A fault in the host's set-up, printed as one line with no stack trace. */
export class HostError extends Error {}

/** Runs a step that depends on the host's set-up, and names it if it fails. */
export async function blaming<Result>(
  what: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof HostError) {
      throw error;
    }
    const {message, code} = driverError(error);
    throw new HostError(`${what}: ${message?.split('\n')[0] || code || error}`);
  }
}
