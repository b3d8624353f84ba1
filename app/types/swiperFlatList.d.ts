// The library ships TypeScript source that fails the checker. This is the part in use.
import type {ReactElement, Ref} from 'react';
import type {FlatListProps} from 'react-native';

export interface Pager {
  scrollToIndex(target: {index: number; animated?: boolean}): void;
}

export function SwiperFlatList<Item>(
  props: FlatListProps<Item> & {
    ref?: Ref<Pager>;
    index?: number;
    renderAll?: boolean;
  },
): ReactElement;
