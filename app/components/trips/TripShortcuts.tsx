import type {Booking} from '@dive/domain/models/booking';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DownloadButton} from '../downloads';
import {CallCentre} from '../generic/CallCentre';
import {Columns, Stack} from '../generic/Layout';
import {useServerNow} from '../generic/useServerNow';
import {isPaidFor} from './standing';

export function TripShortcuts({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const isToCome = Date.parse(booking.endAt) > useServerNow();
  return (
    <Columns min={170}>
      <CallCentre phone={booking.operator.phone} />
      {isToCome && isPaidFor(booking) && (
        <Stack>
          <DownloadButton
            label={t('trips.calendar')}
            url={`/bookings/${booking.id}/calendar`}
            fileName={`dive-${booking.reference}.ics`}
            type="text/calendar"
          />
        </Stack>
      )}
    </Columns>
  );
}
