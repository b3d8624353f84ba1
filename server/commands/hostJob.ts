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
    const output = await askRunningServer(dataDir, {job, argument});
    if (output) {
      return output;
    }
  }
  // A backup of a database that was made just for it would look like a good one.
  const installation = await openInstallation(settings, {
    mayCreate: job === 'addEditor',
  });
  return HOST_JOBS[job](installation, argument).finally(
    installation.database.close,
  );
}
