import {blaming} from '../hostError';
import type {OpenDatabase} from './database';
import {refuseNewerDatabase} from './migrations';

export interface DatabaseLocation {
  databaseUrl?: string;
  dataDir: string;
}

/** Loads only the driver in use: the embedded one is large. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: DatabaseLocation): Promise<OpenDatabase> {
  const database = databaseUrl
    ? await blaming('DATABASE_URL', async () =>
        (await import('./postgres')).openPostgres(databaseUrl),
      )
    : await blaming('DATA_DIR', async () =>
        (await import('./embedded')).openEmbedded(dataDir),
      );
  try {
    await refuseNewerDatabase(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
