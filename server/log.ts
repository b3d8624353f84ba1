import {type DestinationStream, type Logger, pino} from 'pino';
import {driverError} from './database/errors';

/** A database error's other fields quote the row, so they are left out. */
function describeError(error: unknown): object | undefined {
  if (!error) {
    return undefined;
  }
  const {name, message, code, stack} = driverError(error);
  return {type: name, message, code, stack};
}

export function createLog(level: string, to?: DestinationStream): Logger {
  return pino({level, serializers: {err: describeError}}, to);
}
