import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtual-list-props';

/**
 * FlashList does not suit browsers. A covered screen has `display: none`, so it measures every row
 * as 0 high and mounts them all. Its recycling also scrambles the focus and reading order.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlatList windowSize={3} keyboardShouldPersistTaps="handled" {...props} />;
}
