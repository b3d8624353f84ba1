import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import {z} from 'zod';
import {newToken} from '../adapters/secrets';
import {HostError} from '../hostError';
import {cipherOf, type DataKey, fingerprintOf} from '../hosting/dataKey';

// A backup is lines: a plain JSON header, then parts, each gzipped, sealed
// with its place in the file, and written as base64.
const header = z.object({
  format: z.literal('dive-community-backup'),
  version: z.int(),
  id: z.string(),
  key: z.string(),
  migrations: z.int(),
});
type Header = z.infer<typeof header>;

const VERSION = 1;

export type Part =
  /** Each row is in PostgreSQL's own text form. */
  | {table: string; rows: string[]}
  /** Always last, so that a cut-off file is noticed. */
  | {sequences: {name: string; value: number}[]};

export interface Backup {
  migrations: number;
  parts: () => AsyncGenerator<Part>;
}

const placeOf = (head: Header, index: number): string =>
  `backup/${head.id}/${head.migrations}/${index}`;

export async function* backupLines(
  key: DataKey,
  {migrations, parts}: Backup,
): AsyncGenerator<string> {
  const head: Header = {
    format: 'dive-community-backup',
    version: VERSION,
    id: newToken(),
    key: fingerprintOf(key),
    migrations,
  };
  yield `${JSON.stringify(head)}\n`;
  const cipher = cipherOf(key);
  let index = 0;
  for await (const part of parts()) {
    const packed = await promisify(gzip)(JSON.stringify(part), {level: 3});
    yield `${cipher.seal(packed, placeOf(head, index++)).toString('base64')}\n`;
  }
}

async function* linesOf(file: string): AsyncGenerator<string> {
  const input = createReadStream(file);
  try {
    yield* createInterface({input, crlfDelay: Infinity});
  } finally {
    input.destroy();
  }
}

async function readHeader(file: string): Promise<Header> {
  const lines = linesOf(file);
  const first = await lines.next();
  await lines.return(undefined);
  try {
    return header.parse(JSON.parse(first.value));
  } catch {
    throw new HostError(`${file} is not a dive-community backup.`);
  }
}

/** Checks the format and the key before anything is touched. */
export async function openBackup(file: string, key: DataKey): Promise<Backup> {
  const head = await readHeader(file);
  if (head.version > VERSION) {
    throw new HostError(`${file} is from a newer release.`);
  }
  if (head.key !== fingerprintOf(key)) {
    throw new HostError(
      `Wrong DATA_KEY: ${key.source} is not the key of this backup.`,
    );
  }
  const cipher = cipherOf(key);
  const damaged = new HostError(
    `${file} is damaged or cut short. Nothing was restored.`,
  );
  const unseal = async (line: string, index: number): Promise<Part> => {
    const sealed = Buffer.from(line, 'base64');
    const packed = cipher.open(sealed, placeOf(head, index));
    return JSON.parse((await promisify(gunzip)(packed)).toString());
  };
  return {
    migrations: head.migrations,
    async *parts() {
      const lines = linesOf(file);
      await lines.next();
      let index = 0;
      for await (const line of lines) {
        const part = await unseal(line, index++).catch(() =>
          Promise.reject(damaged),
        );
        yield part;
        if ('sequences' in part) {
          return;
        }
      }
      throw damaged;
    },
  };
}
