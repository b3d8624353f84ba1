import {openBackup} from '../backup/file';
import {restoreBackup} from '../backup/restore';
import {openDatabase} from '../database/open';
import {blaming, HostError} from '../hostError';
import {givenKey, keyFileOf} from '../hosting/dataKey';
import {locationOf} from '../hosting/installation';
import {refuseSecondProcess} from '../hosting/run';
import type {Settings} from '../settings';

export async function restore(
  settings: Settings,
  file: string,
  {replace = false}: {replace?: boolean},
): Promise<string> {
  const location = locationOf(settings);
  const key = await givenKey(location);
  if (!key) {
    throw new HostError(
      `Set DATA_KEY to the backup's key, or put it in ${keyFileOf(location.dataDir)}.`,
    );
  }
  const backup = await blaming(file, () => openBackup(file, key));
  await refuseSecondProcess(location);
  const database = await openDatabase(location);
  const rows = await blaming('Nothing was restored', () =>
    restoreBackup(database, backup, {replace}),
  ).finally(database.close);
  return `Restored ${rows} rows from ${file}. Start the server with the same key.`;
}
