import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedItem } from '../../ui/grouped-item';
import { Text } from '../../ui/text';
import { commonStyles, spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';

export interface Group<Item> {
  title?: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  header?: ReactNode;
  footer?: ReactNode;
  groups: Group<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** Sections of up to thousands of rows. An empty group is hidden. */
export function GroupedList<Item>({ header, footer, groups, renderItem }: GroupedListProps<Item>) {
  const rows = useMemo(
    () => groups.flatMap((group) => group.items.map((item, index) => ({ group, item, index }))),
    [groups],
  );
  return (
    <VirtualList
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      ListFooterComponent={
        footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null
      }
      renderItem={({ item: { group, item, index } }) => (
        <GroupedItem
          isFirst={index === 0}
          isLast={index === group.items.length - 1}
          heading={
            index === 0 &&
            group.title !== undefined && (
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
  footer: { marginTop: spacing.xl },
  column: { ...commonStyles.contentColumn, gap: spacing.lg, paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
