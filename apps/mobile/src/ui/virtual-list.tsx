import { FlashList } from '@shopify/flash-list';
import type { VirtualListProps } from './virtual-list-props';

/** A long list that mounts only the rows near the viewport. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return (
    <FlashList
      // The default would follow the top row to its new index after a sort or an insertion.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
