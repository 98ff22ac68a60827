import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedItem } from '../../ui/grouped-item';
import { Text } from '../../ui/text';
import { commonStyles, spacing } from '../../ui/theme';

export interface Group<Item> {
  title: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  header: ReactNode;
  groups: Group<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** Sections of up to thousands of rows, each titled with its count. An empty group is hidden. */
export function GroupedList<Item>({ header, groups, renderItem }: GroupedListProps<Item>) {
  const rows = useMemo(
    () => groups.flatMap((group) => group.items.map((item, index) => ({ group, item, index }))),
    [groups],
  );
  return (
    <FlashList
      data={rows}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { group, item, index } }) => (
        <GroupedItem
          isFirst={index === 0}
          isLast={index === group.items.length - 1}
          heading={
            index === 0 && (
              <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
                {group.title} ({group.items.length.toLocaleString()})
              </Text>
            )
          }
        >
          {renderItem(item)}
        </GroupedItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg },
  header: { ...commonStyles.contentColumn, gap: spacing.lg, paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
