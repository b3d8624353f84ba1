import {existsSync} from 'node:fs';
import {HostError} from '../hostError';
import {askRunningServer} from '../hosting/control';
import {HOST_JOBS, type HostJob} from '../hosting/hostJobs';
import {locationOf, openInstallation} from '../hosting/installation';
import type {Settings} from '../settings';

/** Hands the job to the running server, or opens the database and does it here. */
export async function hostJob(
  settings: Settings,
  job: HostJob,
  argument: string,
): Promise<string> {
  const {databaseUrl, dataDir} = locationOf(settings);
  if (!databaseUrl) {
    if (job !== 'addEditor' && !existsSync(dataDir)) {
      throw new HostError(
        `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    }
    const output = await askRunningServer(dataDir, {job, argument});
    if (output) {
      return output;
    }
  }
  const installation = await openInstallation(settings);
  return HOST_JOBS[job](installation, argument).finally(
    installation.database.close,
  );
}
