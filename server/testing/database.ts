import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import pg from 'pg';
import {inject} from 'vitest';
import {startPglite, usePglite} from '../database/embedded';
import {openPostgres} from '../database/postgres';

const serverUrl = process.env.TEST_DATABASE_URL;

async function administer(command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** An empty database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function emptyPostgres(options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} ${options}`);
  const url = new URL(serverUrl!);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

export async function openTestDatabase() {
  if (!serverUrl) {
    const loadDataDir = new Blob([await readFile(inject('emptyDatabase'))]);
    return {...usePglite(await startPglite({loadDataDir})), url: undefined};
  }
  const {url, drop} = await emptyPostgres();
  const database = await openPostgres(url);
  return {...database, url, close: () => database.close().then(drop)};
}
