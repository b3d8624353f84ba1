import type {Booking} from '@dive/domain/models/booking';
import {MINUTE_MS} from '@dive/domain/rules/time';
import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {Notice} from '../generic/Notice';
import {useServerNow} from '../generic/useServerNow';
import {useResumeCheckout} from './useResumeCheckout';

export function HoldReminder({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const resume = useResumeCheckout();
  const leftMs = Date.parse(booking.holdExpiresAt ?? '') - useServerNow();
  return (
    <Notice
      boxed
      tone="warning"
      icon="clock"
      action={{
        label: t('trips.finishCheckout'),
        onPress: () => resume(booking),
      }}>
      {t('trips.heldFor', {
        title: booking.title,
        count: Math.max(1, Math.floor(leftMs / MINUTE_MS)),
      })}
    </Notice>
  );
}
