import type {InboxMessage, MessageFacts} from '@dive/domain/models/inbox';
import {zonedTimestamp} from '../../adapters/zones';
import type {Context} from '../../context';
import {notify} from '../inbox/inbox';
import type {Outing} from './outing';
import type {BookingRow} from './tables';

export function factsOf({offer, session, timeZone}: Outing): MessageFacts {
  return {
    title: offer.title,
    startAt: zonedTimestamp(session.startAt, timeZone),
  };
}

export async function tellBookers(
  context: Context,
  outing: Outing,
  told: Pick<BookingRow, 'id' | 'userId'>[],
  kind: InboxMessage['kind'],
  facts: MessageFacts = {},
): Promise<void> {
  await notify(
    context,
    ...told.map(({id, userId}) => ({
      userId,
      kind,
      subject: 'booking' as const,
      subjectId: id,
      facts: {...factsOf(outing), ...facts},
    })),
  );
}
