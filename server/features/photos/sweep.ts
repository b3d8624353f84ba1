import {DAY_MS} from '@dive/domain/rules/time';
import {and, eq, lt, notExists} from 'drizzle-orm';
import type {Context} from '../../context';
import {gearProducts} from '../gear/tables';
import {destinations, sites} from '../guide/tables';
import {packages} from '../packages/tables';
import {photos} from './tables';

/** Long enough for a form that was left open with its photo. */
const UNUSED_LIFETIME_MS = DAY_MS;

export async function sweepUnusedPhotos({db, clock}: Context): Promise<void> {
  const oldest = new Date(clock.now().getTime() - UNUSED_LIFETIME_MS);
  const unused = [packages, gearProducts, destinations, sites].map(table =>
    notExists(
      db.select({id: table.id}).from(table).where(eq(table.photoId, photos.id)),
    ),
  );
  await db.delete(photos).where(and(lt(photos.createdAt, oldest), ...unused));
}
