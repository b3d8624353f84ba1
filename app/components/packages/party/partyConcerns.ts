import type {Booking} from '@dive/domain/models/booking';
import type {Companion, Party} from '@dive/domain/models/party';
import type {Concern} from '@dive/domain/models/warning';
import {statusAt} from '@dive/domain/rules/bookingStatus';
import {
  concernsFor,
  type Diver,
  type PlannedDive,
} from '@dive/domain/rules/suitability';
import {serverNow} from '../../../services/serverClock';
import {draftOf, flightInstant, type PartyDraft, peopleIn} from './partyDraft';

export interface PartyPlan {
  party: Party;
  draft: PartyDraft;
  dive: PlannedDive;
  clockChanges: string[];
  /** The booking being changed or replaced, which cannot clash with itself. */
  own?: Booking;
}

export interface Verdict {
  person: Companion;
  concerns: Concern[];
}

/** By the rule that the server applies on booking. */
export function partyConcerns(
  {party, draft, dive, clockChanges, own}: PartyPlan,
  upcoming: Booking[],
): {verdicts: Verdict[]; flight: Concern[]} {
  const others = upcoming.filter(
    trip =>
      trip.id !== own?.id &&
      statusAt(trip, new Date(serverNow())) !== 'cancelled',
  );
  const busyTimes = ({id}: Companion): Diver['busy'] =>
    others
      .filter(trip => draftOf(trip, party).personIds.includes(id))
      .flatMap(({title, meetings}) => meetings.map(span => ({...span, title})));
  const start = dive.meetings?.[0]?.startAt ?? '';
  const flightAt = flightInstant(draft, start, clockChanges);
  return {
    verdicts: peopleIn(party, draft).map(person => ({
      person,
      concerns: concernsFor({...person, busy: busyTimes(person)}, dive),
    })),
    flight: concernsFor({flightAt}, dive),
  };
}
