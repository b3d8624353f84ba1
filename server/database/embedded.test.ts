import fs from 'node:fs';
import {sql} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {scratchFolder} from '../testing/hosting';
import {openDatabase} from './open';

test('a first start cut short is made again, a commit reaches the disk, and a newer database is refused', async () => {
  const dataDir = await scratchFolder();
  fs.mkdirSync(`${dataDir}/database.new`);
  fs.writeFileSync(`${dataDir}/database.new/PG_VERSION`, '');
  const {db, close} = await openDatabase({dataDir});
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.execute(sql`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    values ('from a later release', 9000000000000)`);
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  await close();
  await expect(openDatabase({dataDir})).rejects.toThrow(/newer release/);
});
