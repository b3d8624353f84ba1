import type {ReactElement, ReactNode} from 'react';
import {Page} from './Page';
import {dataToShow, type Query} from './query';
import {QueryPending} from './QueryView';
import {useTitleOnFailure} from './screenTitle';
import {StaleBanner} from './StaleBanner';

type Slot<Data> = (data: Data) => ReactNode;

interface Props<Data> {
  query: Query<Data>;
  title?: string | ((data: Data) => string);
  action?: Slot<Data>;
  banner?: Slot<Data>;
  footer?: Slot<Data>;
  children: Slot<Data>;
}

export function QueryPage<Data>({
  query,
  title,
  action,
  banner,
  footer,
  children,
}: Props<Data>): ReactElement {
  const data = dataToShow(query);
  const failedTitle = useTitleOnFailure(query);
  if (data === undefined) {
    return (
      <Page
        title={typeof title === 'string' ? title : failedTitle}
        onRefresh={query.refetch}>
        <QueryPending query={query} />
      </Page>
    );
  }
  return (
    <Page
      title={typeof title === 'function' ? title(data) : title}
      action={action?.(data)}
      banner={
        <>
          <StaleBanner query={query} />
          {banner?.(data)}
        </>
      }
      footer={footer?.(data)}
      onRefresh={query.refetch}>
      {children(data)}
    </Page>
  );
}
