import type {Booking} from '@dive/domain/models/booking';
import {memo, type ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {useTranslation} from '../../translation/useTranslation';
import {DepthThumb} from '../generic/DepthThumb';
import {joinFacts} from '../generic/joinFacts';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {useGo} from '../navigation';
import {HoldReminder} from './HoldReminder';
import {type Standing, STANDING_TONES} from './standing';

function PlainTripRow({
  booking,
  standing,
}: {
  booking: Booking;
  standing: Standing;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {id, startAt, currency, refunded} = booking;
  const isThisYear = startAt.slice(0, 4) === booking.now.slice(0, 4);
  return (
    <ListRow
      thumb={
        <DepthThumb
          figure={format.dayOfMonth(startAt)}
          caption={format.monthOf(startAt)}
          depthM={booking.plannedDepthM}
        />
      }
      title={booking.title}
      subtitle={booking.operator.name}
      detail={joinFacts([
        isThisYear ? format.dayAndClock(startAt) : format.fullDay(startAt),
        t('trips.divers', {count: booking.divers}),
      ])}
      figure={format.money(booking.total, currency)}
      note={
        refunded > 0 &&
        t('trips.refunded', {amount: format.money(refunded, currency)})
      }
      onPress={() => go.to('Trip', {id})}
      footer={
        standing === 'pending_payment' && <HoldReminder booking={booking} />
      }>
      <Text variant="small" tone={STANDING_TONES[standing]}>
        {t(`bookingStatus.${standing}`)}
      </Text>
    </ListRow>
  );
}

export const TripRow = memo(PlainTripRow);
