import type {Booking} from '@dive/domain/models/booking';
import type {ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {useTranslation} from '../../translation/useTranslation';
import {Panel} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';

/** What the centre has said, the latest first. */
export function TripNews({booking}: {booking: Booking}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const ownNote = booking.cancelNote || booking.centreMove?.note;
  const news = booking.news.filter(({text, site}) => text || site).reverse();
  const hasOwnNote = ownNote && !news.some(({text}) => text === ownNote);
  if (news.length === 0 && !hasOwnNote) {
    return null;
  }
  return (
    <Section title={t('trips.news')}>
      {hasOwnNote ? (
        <Panel>
          <Text>{ownNote}</Text>
        </Panel>
      ) : null}
      {news.map(({kind, site, text, at}, index) => (
        <Panel key={index} gap="xs">
          {site && <Text variant="row">{t('trips.siteSwapped', {site})}</Text>}
          {kind === 'meeting' && (
            <Text variant="row">{t('sessionNews.kinds.meeting')}</Text>
          )}
          {text ? <Text>{text}</Text> : null}
          <Text variant="small" tone="muted">
            {format.dayAndClock(at)}
          </Text>
        </Panel>
      ))}
    </Section>
  );
}
