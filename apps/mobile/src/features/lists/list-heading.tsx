import type { List } from '@restaurant-list/core/list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../ui/format';
import { Text } from '../../ui/text';
import { commonStyles, spacing } from '../../ui/theme';
import { describeOwner } from './describe-list';
import { ListEmoji } from './list-emoji';

export interface ListHeadingProps {
  list: Pick<List, 'name' | 'emoji' | 'ownerName' | 'followerCount'>;
  placeCount: number;
  isOwner?: boolean;
  children?: ReactNode;
}

export function ListHeading({ list, placeCount, isOwner, children }: ListHeadingProps) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <ListEmoji emoji={list.emoji} size={64} />
        <View style={styles.labels}>
          <Text role="heading" variant="title">
            {list.name}
          </Text>
          <Text variant="subhead" color="secondaryText">
            {joinDetails(
              formatCount(placeCount, 'place'),
              list.followerCount > 0 && formatCount(list.followerCount, 'follower'),
              !isOwner && describeOwner(list),
            )}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...commonStyles.contentColumn,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1 },
});
