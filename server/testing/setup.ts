import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import type {TestProject} from 'vitest/node';
import {startPglite} from '../database/embedded';
import {MIGRATIONS} from '../database/migrations';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDatabase: string;
  }
}

/** Migrates one embedded database, so that each test file only copies it. */
export default async function setup(project: TestProject) {
  const hashes = readMigrationFiles(MIGRATIONS).map(({hash}) => hash);
  const name = createHash('sha256').update(hashes.join()).digest('hex');
  const path = `node_modules/.cache/empty-database-${name.slice(0, 12)}.tar`;
  if (!process.env.TEST_DATABASE_URL && !existsSync(path)) {
    const pglite = await startPglite({});
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    await mkdir('node_modules/.cache', {recursive: true});
    const partial = `${path}.${process.pid}`;
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, path);
  }
  project.provide('emptyDatabase', path);
}
