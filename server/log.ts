import {MEGABYTE} from '@dive/domain/rules/units';
import {type DestinationStream, type Logger, destination, pino} from 'pino';
import {driverError} from './database/errors';

/** A database error's other fields quote the row, so they are left out. */
function describeError(error: unknown): object | undefined {
  if (!error) {
    return undefined;
  }
  const {name, message, code, stack} = driverError(error);
  return {type: name, message, code, stack};
}

/** Beyond this, lines are dropped rather than kept in memory. */
const MAX_UNWRITTEN_BYTES = 8 * MEGABYTE;

/** Lines are written together and in the background, so a slow disk stalls no request. */
const standardOutput = (): DestinationStream =>
  destination({
    sync: false,
    minLength: 2048,
    periodicFlush: 100,
    maxLength: MAX_UNWRITTEN_BYTES,
  });

export function createLog(level: string, to = standardOutput()): Logger {
  return pino({level, serializers: {err: describeError}}, to);
}
