import {sql} from 'drizzle-orm';
import type {Context} from '../../context';
import {only, statement} from '../../database/statements';
import {Refusal} from '../../refusal';
import {photos} from '../photos/tables';
import {walletFiles} from '../wallet/tables';

const storedBytes = statement<object, {bytes: number}>(
  'stored_bytes',
  () => sql`
    select (select coalesce(sum(size), 0) from ${walletFiles}) + (
      select coalesce(sum(octet_length(thumb) + octet_length("full")), 0)
      from ${photos}
    ) as bytes`,
);

/** Anyone may sign up, so quotas for each account do not protect the disk. Uploads sent at once may each pass. */
export async function requireStorage(
  {db, log, maxStoredBytes}: Context,
  adding: number,
): Promise<void> {
  const {bytes} = only(await storedBytes(db, {}));
  if (bytes + adding > maxStoredBytes) {
    log.warn('an upload was refused: raise MAX_FILES_GB');
    throw new Refusal(
      'STORAGE_FULL',
      'This server has no room for more files. Its host can raise MAX_FILES_GB.',
    );
  }
}
