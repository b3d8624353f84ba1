import {memo, type ReactElement, type ReactNode, useMemo} from 'react';
import {FlatList, Platform, StyleSheet} from 'react-native';
import {space} from '../../stylesheets/metrics';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from './Button';
import {type Emptiness, EmptyState} from './EmptyState';
import {Stack} from './Layout';
import {SCROLL_PROPS} from './Page';
import {PageFrame, pageStyles, usePullToRefresh} from './PageFrame';
import {PageTitle} from './PageTitle';
import {dataToShow, type Query} from './query';
import {QueryPending} from './QueryView';
import {StaleBanner} from './StaleBanner';
import {Totals} from './Totals';

type Listing<Item> =
  | readonly Item[]
  | {items: readonly Item[]}
  | {pages: readonly {items: readonly Item[]}[]};

export interface ListQuery<Item> extends Query<Listing<Item>> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> {
  query: ListQuery<Item>;
  title?: string;
  action?: ReactNode;
  /** Search and filters, which stay while the list loads or fails. */
  header?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf?: (item: Item) => string;
  empty: Emptiness;
  /** Shown once the whole list has loaded. */
  totals?: (items: readonly Item[]) => ReactNode;
}

function itemsOf<Item>(listing: Listing<Item>): readonly Item[] {
  if ('pages' in listing) {
    return listing.pages.flatMap(page => page.items);
  }
  return 'items' in listing ? listing.items : listing;
}

/** A screenful first, and then few enough rows at a time to fit in a frame or two. */
const BATCHES = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 3,
  updateCellsBatchingPeriod: 16,
  // A browser lays out and paints all of its rows at each step of a scroll.
  windowSize: Platform.OS === 'web' ? 5 : 9,
};

interface CellProps<Item> {
  item: Item;
  index: number;
  render: Props<Item>['renderItem'];
}

/** A browser's list renders every cell again as it scrolls or adds a batch. */
const Cell = memo(({item, index, render}: CellProps<unknown>) =>
  render(item, index),
) as <Item>(props: CellProps<Item>) => ReactElement | null;

export function PagedList<Item>({
  query,
  title,
  action,
  header,
  banner,
  footer,
  renderItem,
  keyOf,
  empty,
  totals,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const data = dataToShow(query);
  const items = useMemo(() => (data ? itemsOf(data) : []), [data]);
  const hasMore = data !== undefined && query.hasNextPage;
  const closing = !hasMore && items.length > 0 && totals?.(items);

  function loadMore(): void {
    // After a failure only the button asks again, or scrolling would loop.
    if (hasMore && !query.isFetching && !query.error) {
      query.fetchNextPage?.();
    }
  }

  return (
    <PageFrame
      banner={
        <>
          <StaleBanner query={query} />
          {banner}
        </>
      }
      footer={footer}>
      <FlatList
        {...SCROLL_PROPS}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item, index}) => (
          <Cell item={item} index={index} render={renderItem} />
        )}
        {...BATCHES}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshControl={usePullToRefresh(query.refetch)}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {title ? <PageTitle action={action}>{title}</PageTitle> : null}
            {header}
          </Stack>
        }
        ListEmptyComponent={
          data ? <EmptyState {...empty} /> : <QueryPending query={query} />
        }
        ListFooterComponent={
          <Stack style={styles.footer}>
            {hasMore && (
              <Button
                kind="secondary"
                label={t('common.more')}
                busy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage?.()}
              />
            )}
            {typeof closing === 'string' ? <Totals>{closing}</Totals> : closing}
          </Stack>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: space.xs},
  footer: {paddingTop: space.l},
});
