import {expect, test} from 'vitest';
import {batched} from './batched';
import type {Db} from './database';

const db = {} as Db;

test('lookups of one turn share a read, and each gets its own row', async () => {
  const reads: string[][] = [];
  const find = batched(
    async (_, keys) => {
      reads.push(keys);
      return keys.filter(key => key !== 'absent').reverse();
    },
    row => row,
  );
  const keys = ['a', 'absent', 'b'];
  expect(await Promise.all(keys.map(key => find(db, key)))).toEqual([
    'a',
    undefined,
    'b',
  ]);
  expect(reads).toEqual([keys]);
});

test('a lookup never joins a read that has already started', async () => {
  let later: Promise<string | undefined> | undefined;
  const stored = ['a'];
  const find = batched(
    async () => {
      const rows = stored.splice(0);
      later ??= find(db, 'a');
      return rows;
    },
    row => row,
  );
  expect(await find(db, 'a')).toBe('a');
  expect(await later).toBeUndefined();
});
