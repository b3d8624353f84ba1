import {setImmediate as endOfTurn} from 'node:timers/promises';
import type {Db} from './database';

/**
 * Lookups that arrive in one turn of the event loop share a query. Nothing is
 * cached: each is read after it was asked for. Not for use in a transaction.
 */
export function batched<Row>(
  read: (db: Db, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row | undefined> {
  const gathering = new WeakMap<Db, {keys: string[]; rows: Promise<Row[]>}>();

  async function readSoon(db: Db, keys: string[]): Promise<Row[]> {
    await endOfTurn();
    gathering.delete(db);
    return read(db, keys);
  }

  return async (db, key) => {
    let batch = gathering.get(db);
    if (!batch) {
      const keys: string[] = [];
      batch = {keys, rows: readSoon(db, keys)};
      gathering.set(db, batch);
    }
    batch.keys.push(key);
    return (await batch.rows).find(row => keyOf(row) === key);
  };
}
