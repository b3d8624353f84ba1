import type {Booking, Seat} from '@dive/domain/models/booking';
import {useState} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {
  useCancelTripMutation,
  useDropDiverMutation,
} from '../../store/bookings';
import {useUpcomingOrders} from '../../store/gearOrders';
import {useTranslation} from '../../translation/useTranslation';
import {useConfirm} from '../generic/useConfirm';
import {useToast} from '../generic/useToast';

export interface TripChanges {
  cancel: (booking: Booking) => Promise<void>;
  drop: (booking: Booking, seat: Seat, name: string) => Promise<void>;
  /** Why the last change failed, unless the booking shows that it was made. */
  errorFor: (booking: Booking) => unknown;
}

interface Failure {
  error: unknown;
  wasMade: (booking: Booking) => boolean;
}

export function useTripChanges(): TripChanges {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [cancelTrip] = useCancelTripMutation();
  const [dropDiver] = useDropDiverMutation();
  const orders = useUpcomingOrders();
  const [failure, setFailure] = useState<Failure>();

  async function cancel(booking: Booking): Promise<void> {
    const isHold = booking.status === 'pending_payment';
    const amount = format.money(booking.total, booking.currency);
    const isSure = await confirm({
      title: t(isHold ? 'trips.releaseTitle' : 'trips.cancelTitle'),
      message: t(isHold ? 'trips.releaseMessage' : 'trips.cancelMessage', {
        amount,
      }),
      confirmLabel: t(isHold ? 'trips.release' : 'trips.cancel'),
      cancelLabel: t('trips.keep'),
      danger: true,
    });
    if (isSure) {
      setFailure(undefined);
      const {error} = await cancelTrip(booking.id);
      setFailure({error, wasMade: ({status}) => status === 'cancelled'});
      if (!error) {
        toast(t(isHold ? 'trips.released' : 'trips.cancelDone'));
      }
    }
  }

  async function drop(
    {id, pricePerDiver, currency}: Booking,
    {number}: Seat,
    name: string,
  ): Promise<void> {
    const kit = orders
      .filter(
        order => order.bookingId === id && order.paymentRef && order.canCancel,
      )
      .flatMap(order => order.lines)
      .filter(line => line.seat === number && !line.cancelled);
    const amount = format.money(
      kit.reduce((sum, line) => sum + line.lineTotal, pricePerDiver),
      currency,
    );
    const isSure = await confirm({
      title: t('trips.dropTitle', {name}),
      message: t(kit.length > 0 ? 'trips.dropWithKit' : 'trips.dropMessage', {
        amount,
      }),
      confirmLabel: t('trips.dropConfirm'),
      cancelLabel: t('trips.keep'),
      danger: true,
    });
    if (isSure) {
      setFailure(undefined);
      const {error} = await dropDiver({id, seat: number});
      setFailure({
        error,
        wasMade: ({seats}) => seats.every(seat => seat.number !== number),
      });
      if (!error) {
        toast(t('trips.dropDone'));
      }
    }
  }

  return {
    cancel,
    drop,
    errorFor: booking =>
      failure?.wasMade(booking) ? undefined : failure?.error,
  };
}
