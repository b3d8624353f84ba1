import type {Booking, PartyChoice} from '@dive/domain/models/booking';
import type {Companion, Party} from '@dive/domain/models/party';
import {withLocalOffset} from '@dive/domain/rules/clockChanges';
import {clockOf, dayOf} from '@dive/domain/rules/wallTime';

/** A party as it is being put together. The booker's own id may be among it. */
export interface PartyDraft {
  personIds: string[];
  /** In the destination's time. */
  flight: {day: string; time: string} | null;
}

export function everyoneIn(party: Party): Companion[] {
  return [party.self, ...party.companions];
}

/** Leaves out anyone who has been deleted meanwhile. */
export function peopleIn(party: Party, draft: PartyDraft): Companion[] {
  return everyoneIn(party).filter(({id}) => draft.personIds.includes(id));
}

/** With no offset, since only the server knows when the clocks change. */
function flightWallTime({flight}: PartyDraft): string | null {
  return flight && `${flight.day}T${flight.time}:00`;
}

/** For a preview, as the server will read it. `start` is the dive's. */
export function flightInstant(
  draft: PartyDraft,
  start: string,
  clockChanges: string[],
): string | null {
  const wallTime = flightWallTime(draft);
  return wallTime && withLocalOffset(wallTime, start, clockChanges);
}

export function toChoice(party: Party, draft: PartyDraft): PartyChoice {
  const ids = peopleIn(party, draft).map(person => person.id);
  return {
    bookerDives: ids.includes(party.self.id),
    companionIds: ids.filter(id => id !== party.self.id),
    flightAt: flightWallTime(draft),
  };
}

function flightOf(flightAt: string | null | undefined): PartyDraft['flight'] {
  return flightAt ? {day: dayOf(flightAt), time: clockOf(flightAt)} : null;
}

/** The first flight after `start` that the diver gave with another trip there. */
export function knownFlight(
  trips: Booking[],
  destinationId: string,
  start: string,
): PartyDraft['flight'] {
  const [next] = trips
    .flatMap(
      trip => (trip.destinationId === destinationId && trip.flightAt) || [],
    )
    .filter(flightAt => Date.parse(flightAt) > Date.parse(start))
    .sort();
  return flightOf(next);
}

export function draftOf({seats, flightAt}: Booking, party: Party): PartyDraft {
  return {
    personIds: seats.flatMap(seat =>
      seat.who === 'booker' ? party.self.id : (seat.companionId ?? []),
    ),
    flight: flightOf(flightAt),
  };
}
