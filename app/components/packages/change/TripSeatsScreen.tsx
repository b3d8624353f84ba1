import type {PartyChoice} from '@dive/domain/models/booking';
import {plannedDive} from '@dive/domain/rules/suitability';
import {type ReactElement, useState} from 'react';
import {useNameSeatsMutation} from '../../../store/bookings';
import {useTranslation} from '../../../translation/useTranslation';
import {ActionBar} from '../../generic/ActionBar';
import {Button} from '../../generic/Button';
import {MenuRow} from '../../generic/MenuRow';
import {Page} from '../../generic/Page';
import {QueryPage} from '../../generic/QueryPage';
import {Text} from '../../generic/Text';
import {type ScreenProps, useGo} from '../../navigation';
import {FlightPicker} from '../party/FlightPicker';
import {PartyCheck} from '../party/PartyCheck';
import {draftOf, toChoice} from '../party/partyDraft';
import {PartyPicker} from '../party/PartyPicker';
import {useWarnedRequest} from '../../generic/useWarnedRequest';
import {WarningSheet} from '../party/WarningSheet';
import {type TripAndPackage, useTripAndPackage} from './useTripAndPackage';

function SeatsForm({booking, pack}: TripAndPackage): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {party} = pack;
  const [draft, setDraft] = useState(() => draftOf(booking, party));
  const [nameSeats] = useNameSeatsMutation();
  const naming = useWarnedRequest<PartyChoice>(async choice => {
    await nameSeats({id: booking.id, ...choice}).unwrap();
    go.back();
  });
  return (
    <Page
      title={t('party.who')}
      footer={
        <ActionBar error={naming.error}>
          <Button
            label={t('common.save')}
            onPress={() => naming.start(toChoice(party, draft))}
          />
        </ActionBar>
      }>
      <Text>
        {t('party.chooseUpTo', {count: booking.divers, title: booking.title})}
      </Text>
      <PartyPicker
        party={party}
        draft={draft}
        room={booking.divers}
        onChange={setDraft}
      />
      <PartyCheck
        party={party}
        draft={draft}
        divers={booking.divers}
        dive={plannedDive(pack, booking)}
        clockChanges={pack.clockChanges}
        own={booking}
      />
      <FlightPicker
        flight={draft.flight}
        onChange={flight => setDraft({...draft, flight})}
      />
      <MenuRow
        icon="users"
        label={t('party.title')}
        detail={t('party.manage')}
        onPress={() => go.to('Party')}
      />
      {naming.question && <WarningSheet question={naming.question} />}
    </Page>
  );
}

export function TripSeatsScreen({
  params,
}: ScreenProps<'TripSeats'>): ReactElement {
  const {t} = useTranslation();
  const query = useTripAndPackage(params.id);
  return query.data ? (
    <SeatsForm {...query.data} />
  ) : (
    <QueryPage query={query} title={t('party.who')}>
      {() => null}
    </QueryPage>
  );
}
