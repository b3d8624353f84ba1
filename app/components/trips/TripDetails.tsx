import type {Booking} from '@dive/domain/models/booking';
import type {ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {useTranslation} from '../../translation/useTranslation';
import {Facts} from '../generic/Facts';
import {FoldedText} from '../generic/FoldedText';
import {Stack} from '../generic/Layout';
import {MeetingTimes} from '../generic/MeetingTimes';
import {MenuRow} from '../generic/MenuRow';
import {Section} from '../generic/Section';
import {useGo} from '../navigation';

export function TripDetails({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {operator, site} = booking;
  return (
    <Section title={t('trips.details')}>
      <MeetingTimes meetings={booking.meetings} />
      <Facts
        items={[
          {label: t('packages.included'), value: booking.included},
          {
            label: t('trips.total'),
            value: format.money(booking.total, booking.currency),
          },
          {label: t('party.phone'), value: operator.phone},
          {label: t('trips.shop'), value: operator.shopAddressText},
        ]}
      />
      {booking.terms ? (
        <FoldedText label={t('checkout.terms')} summary={t('trips.termsKept')}>
          {booking.terms}
        </FoldedText>
      ) : null}
      <Stack gap="none">
        <MenuRow
          icon="boat"
          label={t('trips.aboutPackage')}
          onPress={() => go.push('Package', {id: booking.packageId})}
        />
        {site && !site.archived && (
          <MenuRow
            icon="pin"
            label={t('trips.aboutSite')}
            onPress={() => go.push('Site', {id: site.id})}
          />
        )}
        <MenuRow
          icon="compass"
          label={t('trips.aboutDestination')}
          onPress={() => go.push('Destination', {id: booking.destinationId})}
        />
      </Stack>
    </Section>
  );
}
