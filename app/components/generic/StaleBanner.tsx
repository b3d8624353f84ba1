import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dayOf} from '@dive/domain/rules/days';
import {isUnreachable} from '../../services/apiError';
import {onThisPhone, today} from '../../services/format/dates';
import {useFormat} from '../../services/format/useFormat';
import {Banner} from './Banner';
import {dataToShow, type Query} from './query';

/** Says how old the data is when it could not be fetched again. */
export function StaleBanner({
  query,
}: {
  query: Query<unknown>;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  if (!query.error || dataToShow(query) === undefined) {
    return null;
  }
  if (!isUnreachable(query.error)) {
    return <Banner>{t('common.notRefreshed')}</Banner>;
  }
  if (query.fulfilledTimeStamp === undefined) {
    return <Banner>{t('common.offline')}</Banner>;
  }
  const fetched = onThisPhone(query.fulfilledTimeStamp);
  const time =
    dayOf(fetched) === today()
      ? format.clock(fetched)
      : format.dayAndClock(fetched);
  return <Banner>{t('common.offlineSince', {time})}</Banner>;
}
