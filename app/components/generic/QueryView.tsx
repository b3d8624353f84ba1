import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {EmptyState} from './EmptyState';
import {dataToShow, type Query} from './query';
import {Skeleton} from './Skeleton';
import {StaleNote} from './StaleBanner';
import {useErrorText} from './useErrorText';

interface PendingProps {
  query: Query<unknown>;
  rows?: number;
}

/** What stands in for data that isn't there: a skeleton, or why it failed. */
export function QueryPending({query, rows}: PendingProps): ReactElement {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return query.error && !query.isFetching ? (
    <EmptyState
      urgent
      message={errorText(query.error)}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : (
    <Skeleton rows={rows} />
  );
}

export function QueryView<Data>({
  query,
  rows = 2,
  children,
}: {
  query: Query<Data>;
  rows?: number;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const data = dataToShow(query);
  return data === undefined ? (
    <QueryPending query={query} rows={rows} />
  ) : (
    <>
      <StaleNote query={query} />
      {children(data)}
    </>
  );
}
