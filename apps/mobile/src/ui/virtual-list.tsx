import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity } from 'react';
import { Platform } from 'react-native';

const IS_BROWSER = Platform.OS === 'web';

/** A long list that mounts only the rows near the viewport. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  // In a browser a covered screen has `display: none`, where FlashList would measure every row as
  // 0 high and mount them all. A hidden Activity keeps the list's state but runs no effects.
  const isFocused = useIsFocused();
  return (
    <Activity mode={IS_BROWSER && !isFocused ? 'hidden' : 'visible'}>
      <FlashList
        // The default would follow the top row to its new index after a sort or an insertion.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // react-native-web treats every scroll as a drag, including one that a search causes.
        keyboardDismissMode={IS_BROWSER ? 'none' : 'on-drag'}
        {...props}
      />
    </Activity>
  );
}
