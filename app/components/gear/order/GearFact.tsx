import type {Booking} from '@dive/domain/models/booking';
import type {ReactElement} from 'react';
import {useUpcomingOrders} from '../../../store/gearOrders';
import {useTranslation} from '../../../translation/useTranslation';
import {Facts} from '../../generic/Facts';
import {useOrderSummary} from './useOrderSummary';

export function GearFact({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const summaryOf = useOrderSummary();
  const summaries = useUpcomingOrders()
    .filter(
      order =>
        order.bookingId === booking.id && order.status !== 'pending_payment',
    )
    .map(order => summaryOf(order, booking.site?.id));
  return (
    <Facts
      items={[{label: t('gear.order.fact'), value: summaries.join(' · ')}]}
    />
  );
}
