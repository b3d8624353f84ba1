import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {HostError} from '../hostError';
import {MIGRATIONS_DIR} from '../paths';
import type {Db} from './database';

export const MIGRATIONS = {migrationsFolder: MIGRATIONS_DIR};

/** Call after migrating, which leaves a newer database untouched. */
export async function refuseNewerDatabase(db: Db): Promise<void> {
  const {rows} = await db.execute<{applied: number}>(
    sql`select count(*)::int as applied from drizzle.__drizzle_migrations`,
  );
  if ((rows[0]?.applied ?? 0) > readMigrationFiles(MIGRATIONS).length) {
    throw new HostError(
      'The database was made by a newer release. Upgrade dive-community.',
    );
  }
}
