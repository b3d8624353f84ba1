export interface Feed<Item> {
  items: readonly Item[];
  hasMore: boolean;
}

/**
 * Merges two paged lists, each in its own order. It stops where either has run
 * out but has more pages, so that no row later appears above those in view.
 */
export function interleave<Item>(
  one: Feed<Item>,
  other: Feed<Item>,
  comesFirst: (item: Item, rival: Item) => boolean,
): Item[] {
  const merged: Item[] = [];
  for (let taken = 0; ;) {
    const item = one.items[taken];
    const rival = other.items[merged.length - taken];
    const next = item && (!rival || comesFirst(item, rival)) ? item : rival;
    if (!next || (!item && one.hasMore) || (!rival && other.hasMore)) {
      return merged;
    }
    merged.push(next);
    taken += next === item ? 1 : 0;
  }
}
