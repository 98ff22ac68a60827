import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The props that FlashList and FlatList have in common. */
export interface VirtualListProps<Item> extends Pick<ScrollViewProps, 'contentContainerStyle'> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  keyExtractor: (item: Item, index: number) => string;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  onEndReached?: () => void;
  onRefresh?: () => void;
  refreshing?: boolean;
}
