import {eq, getTableColumns} from 'drizzle-orm';
import type {Context} from '../../context';
import {prepared} from '../../database/statements';
import {found} from '../../refusal';
import {destinations} from '../guide/tables';
import {operators} from './tables';

export type Centre = typeof operators.$inferSelect & {timeZone: string};

const centreById = prepared<{id: string}>()('centre_by_id', (db, p) =>
  db
    .select({...getTableColumns(operators), timeZone: destinations.timeZone})
    .from(operators)
    .innerJoin(destinations, eq(destinations.id, operators.destinationId))
    .where(eq(operators.id, p.id)),
);

export async function centreOf({db}: Context, id: string): Promise<Centre> {
  const [centre] = await centreById(db, {id});
  return found(centre, 'centre');
}
