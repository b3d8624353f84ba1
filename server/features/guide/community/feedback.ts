import type {User} from '@dive/domain/models/account';
import type {Page, PageQuery} from '@dive/domain/models/common';
import type {
  FlagReason,
  HiddenAuthor,
  QueueItem,
} from '@dive/domain/models/siteReport';
import {and, eq, gt, isNull, ne, not, or, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Context} from '../../../context';
import {readCursor, toPage} from '../../../database/paging';
import {found, Refusal} from '../../../refusal';
import {users} from '../../accounts/tables';
import {notify} from '../../inbox/inbox';
import {animalsNamedBy} from '../columns';
import {guideFeedback, hiddenAuthors, siteReports} from '../communityTables';
import {destinations, sites} from '../tables';

const MAX_WAITING_CORRECTIONS = 20;
const MAX_LISTED_AUTHORS = 1000;

const isWaiting = isNull(guideFeedback.accepted);

async function anothersReport(
  {db}: Context,
  user: User,
  reportId: string,
): Promise<{authorId: string; siteId: string; destinationId: string}> {
  const [row] = await db
    .select({
      authorId: siteReports.userId,
      siteId: sites.id,
      destinationId: sites.destinationId,
    })
    .from(siteReports)
    .innerJoin(sites, eq(sites.id, siteReports.siteId))
    .where(
      and(
        eq(siteReports.id, reportId),
        ne(siteReports.userId, user.id),
        not(siteReports.takenDown),
      ),
    );
  return found(row, 'report');
}

/** A second flag by the same diver counts only after the first was decided. */
export async function flagReport(
  context: Context,
  user: User,
  reportId: string,
  reason: FlagReason,
): Promise<void> {
  const {siteId, destinationId} = await anothersReport(context, user, reportId);
  const createdAt = context.clock.now();
  await context.db
    .insert(guideFeedback)
    .values({
      userId: user.id,
      siteId,
      destinationId,
      reportId,
      reason,
      createdAt,
    })
    .onConflictDoUpdate({
      target: [guideFeedback.reportId, guideFeedback.userId],
      set: {reason, createdAt, accepted: null},
    });
}

export async function hideAuthor(
  context: Context,
  user: User,
  reportId: string,
): Promise<void> {
  const {authorId} = await anothersReport(context, user, reportId);
  await context.db
    .insert(hiddenAuthors)
    .values({userId: user.id, authorId})
    .onConflictDoNothing();
}

export function listHiddenAuthors(
  {db}: Context,
  userId: string,
): Promise<HiddenAuthor[]> {
  return db
    .select({id: hiddenAuthors.id, name: users.displayName})
    .from(hiddenAuthors)
    .innerJoin(users, eq(users.id, hiddenAuthors.authorId))
    .where(eq(hiddenAuthors.userId, userId))
    .orderBy(users.displayName)
    .limit(MAX_LISTED_AUTHORS);
}

export async function showAuthor(
  {db}: Context,
  user: User,
  id: string,
): Promise<void> {
  const [row] = await db
    .delete(hiddenAuthors)
    .where(and(eq(hiddenAuthors.id, id), eq(hiddenAuthors.userId, user.id)))
    .returning();
  found(row, 'hidden author');
}

export async function suggestCorrection(
  {db, clock}: Context,
  user: User,
  correction: {destinationId: string; siteId?: string; text: string},
): Promise<void> {
  const waiting = await db.$count(
    guideFeedback,
    and(
      eq(guideFeedback.userId, user.id),
      isNull(guideFeedback.reportId),
      isWaiting,
    ),
  );
  if (waiting >= MAX_WAITING_CORRECTIONS) {
    throw new Refusal('CORRECTIONS_WAITING', 'Wait for the editors first.', {
      max: MAX_WAITING_CORRECTIONS,
    });
  }
  await db
    .insert(guideFeedback)
    .values({...correction, userId: user.id, createdAt: clock.now()});
}

export async function countWaiting({db}: Context): Promise<number> {
  return db.$count(guideFeedback, isWaiting);
}

export async function listWaiting(
  {db}: Context,
  {cursor, limit}: PageQuery,
): Promise<Page<QueueItem>> {
  const after = readCursor(cursor, z.int());
  const rows = await db
    .select({
      item: guideFeedback,
      placeName: sql<string>`coalesce(${sites.name}, ${destinations.name})`,
      tip: siteReports.tip,
      animals: animalsNamedBy(siteReports.animalKeys),
      authorName: users.displayName,
    })
    .from(guideFeedback)
    .innerJoin(destinations, eq(destinations.id, guideFeedback.destinationId))
    .leftJoin(sites, eq(sites.id, guideFeedback.siteId))
    .leftJoin(siteReports, eq(siteReports.id, guideFeedback.reportId))
    .innerJoin(
      users,
      eq(
        users.id,
        sql`coalesce(${siteReports.userId}, ${guideFeedback.userId})`,
      ),
    )
    .where(
      and(isWaiting, after ? gt(guideFeedback.position, after) : undefined),
    )
    .orderBy(guideFeedback.position)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    row => row.item.position,
    ({item, tip, animals, ...names}) => ({
      ...item,
      ...names,
      kind: item.reportId ? 'flag' : 'correction',
      text: tip ?? item.text,
      animals: animals.map(animal => animal.name),
      createdAt: item.createdAt.toISOString(),
    }),
  );
}

async function takeDown(context: Context, reportId: string): Promise<void> {
  const reports = await context.db
    .update(siteReports)
    .set({takenDown: true})
    .from(sites)
    .where(and(eq(siteReports.id, reportId), eq(sites.id, siteReports.siteId)))
    .returning({
      userId: siteReports.userId,
      siteId: sites.id,
      site: sites.name,
    });
  for (const {userId, siteId, site} of reports) {
    await notify(context, {
      userId,
      kind: 'site_report_removed',
      subject: 'site',
      subjectId: siteId,
      facts: {site},
    });
  }
}

export function decide(
  context: Context,
  id: string,
  accepted: boolean,
): Promise<void> {
  return context.transaction(async () => {
    const [stored] = await context.db
      .select()
      .from(guideFeedback)
      .where(eq(guideFeedback.id, id));
    const {reportId} = found(stored, 'flag or correction');
    const sameMatter = or(
      eq(guideFeedback.id, id),
      reportId ? eq(guideFeedback.reportId, reportId) : undefined,
    );
    const closed = await context.db
      .update(guideFeedback)
      .set({accepted})
      .where(and(sameMatter, isWaiting))
      .returning({id: guideFeedback.id});
    if (closed.length === 0) {
      throw new Refusal('STATUS', 'Another editor has dealt with it.');
    }
    if (accepted && reportId) {
      await takeDown(context, reportId);
    }
  });
}
