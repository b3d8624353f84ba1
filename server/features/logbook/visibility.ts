import {
  type UnderwaterVisibility,
  VISIBILITY_DAYS,
} from '@dive/domain/models/conditions';
import {addDays} from '@dive/domain/rules/days';
import type {Context} from '../../context';
import {only} from '../../database/statements';
import {visibilitySince} from './queries';

/** The median over today, where the site lies, and the 13 days before. */
export async function recentVisibility(
  {db}: Context,
  siteId: string,
  today: string,
): Promise<UnderwaterVisibility | null> {
  const from = addDays(today, 1 - VISIBILITY_DAYS);
  const {medianM, logs} = only(await visibilitySince(db, {siteId, from}));
  return medianM === null ? null : {medianM, logs};
}
