import type {
  DeletedDiveLog,
  DiveDetails,
  DiveLog,
  DiveLogChanges,
  DiveLogVersion,
} from '../../models/diveLog';
import {newestFirst, toDetails} from './details';

/** The server's logbook as this device last saw it. */
export interface ServerCopy {
  /** Null until the first reply. */
  revision: number | null;
  logs: DiveLog[];
  /** So that a dive saved again can follow its deletion. */
  deletions: DeletedDiveLog[];
}

export interface SyncError {
  code: string;
}

/** A change that the server has not accepted yet. Times are epoch milliseconds. */
export interface QueuedChange {
  /** Null for a deletion. */
  details: DiveDetails | null;
  /** By the device's clock, which may be wrong. */
  madeAt: number;
  /** The `updatedAt` of the version that this change replaces. */
  follows: number;
  /** Fixed at the first attempt, so that a repeat can't beat a later change. */
  updatedAt?: number;
  refusal?: SyncError;
}

/** By log id. */
export type Queue = Record<string, QueuedChange>;

export interface DeviceLogbook {
  copy: ServerCopy;
  queue: Queue;
}

export const EMPTY_LOGBOOK: DeviceLogbook = {
  copy: {revision: null, logs: [], deletions: []},
  queue: {},
};

export function withQueued(
  book: DeviceLogbook,
  id: string,
  change: QueuedChange,
): DeviceLogbook {
  return {...book, queue: {...book.queue, [id]: change}};
}

/** Adds, edits or (with null) deletes a dive. */
export function withChange(
  book: DeviceLogbook,
  id: string,
  details: DiveDetails | null,
  madeAt: number,
): DeviceLogbook {
  const known = [...book.copy.logs, ...book.copy.deletions].find(
    version => version.id === id,
  );
  const queued = book.queue[id];
  const follows = Math.max(
    known ? Date.parse(known.updatedAt) : 0,
    queued?.updatedAt ?? queued?.follows ?? 0,
  );
  return withQueued(book, id, {details, madeAt, follows});
}

export interface Clocks {
  device: number;
  server: number;
}

/**
 * When a change was made, by the server's clock. However wrong the device's
 * clock was, the change comes after the version that it replaces.
 */
export function timeOfChange(change: QueuedChange, now: Clocks): number {
  const age = Math.max(0, now.device - change.madeAt);
  return Math.max(now.server - age, change.follows + 1);
}

function withVersions(
  copy: ServerCopy,
  versions: DiveLogVersion[],
): ServerCopy {
  const replaced = new Set(versions.map(version => version.id));
  const all = [...copy.logs, ...copy.deletions]
    .filter(version => !replaced.has(version.id))
    .concat(versions);
  return {
    ...copy,
    logs: all.filter(version => !version.deleted).sort(newestFirst),
    deletions: all.filter(version => version.deleted),
  };
}

/** Queues, under their own times, the versions that the server has lost. */
function withResent(queue: Queue, lost: DiveLogVersion[]): Queue {
  const resent = lost.map((version): [string, QueuedChange] => {
    const updatedAt = Date.parse(version.updatedAt);
    const details = version.deleted
      ? null
      : toDetails(version, version.siteName);
    return [version.id, {details, madeAt: updatedAt, follows: 0, updatedAt}];
  });
  return lost.length > 0 ? {...Object.fromEntries(resent), ...queue} : queue;
}

/** What the copy holds in a later version than `items`, where one missing there dates from `absent`. */
function newerThan(
  copy: ServerCopy,
  items: DiveLogVersion[],
  absent: number,
): DiveLogVersion[] {
  const times = new Map(
    items.map(item => [item.id, Date.parse(item.updatedAt)]),
  );
  return [...copy.logs, ...copy.deletions].filter(
    ({id, updatedAt}) => Date.parse(updatedAt) > (times.get(id) ?? absent),
  );
}

type Pulled = Pick<DiveLogChanges, 'items' | 'revision'>;

/** Takes the server's whole logbook, and queues whatever is missing from it. */
export function withWhole(
  {copy, queue}: DeviceLogbook,
  {items, revision}: Pulled,
): DeviceLogbook {
  return {
    copy: {...withVersions(EMPTY_LOGBOOK.copy, items), revision},
    queue: withResent(queue, newerThan(copy, items, -Infinity)),
  };
}

/** After a restore, another device may send an older version than this one has. */
export function withPulled(
  book: DeviceLogbook,
  {items, revision}: Pulled,
): DeviceLogbook {
  return revision === book.copy.revision && items.length === 0
    ? book
    : {
        copy: {...withVersions(book.copy, items), revision},
        queue: withResent(book.queue, newerThan(book.copy, items, Infinity)),
      };
}

/** Takes the server's answer to `sent`. A change made since then stays queued. */
export function withAnswer(
  {copy, queue}: DeviceLogbook,
  sent: QueuedChange,
  held: DiveLogVersion,
): DeviceLogbook {
  const {[held.id]: queued, ...others} = queue;
  return {
    copy: withVersions(copy, [held]),
    queue: queued === sent ? others : queue,
  };
}

export type ShownDive = DiveDetails & {id: string};

/** The logbook as its owner left it, newest first. */
export function divesOf({copy, queue}: DeviceLogbook): ShownDive[] {
  const changed = Object.entries(queue).flatMap(([id, {details}]) =>
    details ? [{...details, id}] : [],
  );
  const untouched: ShownDive[] = copy.logs.filter(log => !queue[log.id]);
  return changed.length > 0
    ? untouched.concat(changed).sort(newestFirst)
    : untouched;
}
