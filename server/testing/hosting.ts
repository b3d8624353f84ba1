import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';
import {emptyPostgres} from './database';
import {httpClient, TEST_KEY} from './processes';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'dive-test-'));
  onTestFinished(() => rm(folder, {recursive: true, force: true}));
  return folder;
}

/** The settings of a new, empty installation on each database at hand. */
export const EMPTY_INSTALLATIONS: Record<
  string,
  () => Promise<NodeJS.ProcessEnv>
> = {
  embedded: async () => ({DATA_DIR: await scratchFolder()}),
  ...(process.env.TEST_DATABASE_URL && {
    async PostgreSQL() {
      const {url, drop} = await emptyPostgres();
      onTestFinished(drop);
      return {DATABASE_URL: url, DATA_KEY: TEST_KEY};
    },
  }),
};

export async function signUp(
  address: string,
  email: string,
  password = 'sample-password',
) {
  const {body} = await httpClient(address).post('/auth/session', {
    email,
    password,
    displayName: 'Sample Diver',
    country: 'GB',
  });
  return {token: body.token as string, ...httpClient(address, body.token)};
}
