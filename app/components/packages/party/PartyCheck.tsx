import type {Booking} from '@dive/domain/models/booking';
import type {Companion, Party} from '@dive/domain/models/party';
import {statusAt} from '@dive/domain/rules/bookingStatus';
import {
  concernsFor,
  type Diver,
  type PlannedDive,
} from '@dive/domain/rules/suitability';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '../../../services/serverClock';
import {useKnownTrips} from '../../../store/trips';
import {Stack} from '../../generic/Layout';
import {Notice} from '../../generic/Notice';
import {useConcernText} from '../../generic/useConcernText';
import {useGo} from '../../navigation';
import {draftOf, flightInstant, type PartyDraft, peopleIn} from './partyDraft';

interface Props {
  party: Party;
  draft: PartyDraft;
  divers: number;
  dive: PlannedDive;
  clockChanges: string[];
  /** The booking being changed or replaced, which cannot clash with itself. */
  own?: Booking;
}

/** "Can we all dive this?", by the rule that the server applies on booking. */
export function PartyCheck({
  party,
  draft,
  divers,
  dive,
  clockChanges,
  own,
}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const concernText = useConcernText();
  const others = useKnownTrips('upcoming').filter(
    trip =>
      trip.id !== own?.id &&
      statusAt(trip, new Date(serverNow())) !== 'cancelled',
  );
  const people = peopleIn(party, draft);
  const start = dive.meetings?.[0]?.startAt ?? '';
  const flightAt = flightInstant(draft, start, clockChanges);

  const busyTimes = ({id}: Companion): Diver['busy'] =>
    others
      .filter(trip => draftOf(trip, party).personIds.includes(id))
      .flatMap(({title, meetings}) => meetings.map(span => ({...span, title})));

  const addCard = {
    label: t('party.addCard'),
    onPress: () => go.to('WalletCertification'),
  };

  function verdict(person: Companion): ReactElement {
    const concerns = concernsFor({...person, busy: busyTimes(person)}, dive);
    const isSelf = person.id === party.self.id;
    const lacksCard =
      isSelf &&
      person.certLevel === 'none' &&
      concerns.some(({code}) => code === 'CERT_LEVEL');
    return (
      <Notice
        key={person.id}
        tone={concerns.length ? 'warning' : 'success'}
        action={lacksCard ? addCard : undefined}>
        {t('common.labelled', {
          label: isSelf ? t('party.you') : person.name,
          value:
            concerns.map(concernText).join(' ') ||
            t(`levels.${person.certLevel}`),
        })}
      </Notice>
    );
  }

  return (
    <Stack role="group" aria-label={t('party.check')} aria-live="polite">
      {people.map(verdict)}
      {divers > people.length && (
        <Notice icon="user">
          {t('party.unnamedSeats', {count: divers - people.length})}
        </Notice>
      )}
      {concernsFor({flightAt}, dive).map(concern => (
        <Notice key={concern.code} tone="warning">
          {concernText(concern)}
        </Notice>
      ))}
    </Stack>
  );
}
