import type {Booking, PartyChoice} from '@dive/domain/models/booking';
import type {Companion, Party} from '@dive/domain/models/party';
import {clockOf, dayOf} from '@dive/domain/rules/days';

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

/** `nearby` is any timestamp of the trip, whose offset the flight borrows. */
export function flightInstant(
  {flight}: PartyDraft,
  nearby: string,
): string | null {
  const offset = /[+-]\d\d:\d\d$/.exec(nearby)?.[0] ?? 'Z';
  return flight && `${flight.day}T${flight.time}:00${offset}`;
}

export function toChoice(
  party: Party,
  draft: PartyDraft,
  nearby: string,
): PartyChoice {
  const ids = peopleIn(party, draft).map(person => person.id);
  return {
    bookerDives: ids.includes(party.self.id),
    companionIds: ids.filter(id => id !== party.self.id),
    flightAt: flightInstant(draft, nearby),
  };
}

export function draftOf({seats, flightAt}: Booking, party: Party): PartyDraft {
  return {
    personIds: seats.flatMap(seat =>
      seat.who === 'booker' ? party.self.id : (seat.companionId ?? []),
    ),
    flight: flightAt ? {day: dayOf(flightAt), time: clockOf(flightAt)} : null,
  };
}
