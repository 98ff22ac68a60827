import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { getErrorMessage } from '../../data/error-message';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { GroupedItem } from '../../ui/grouped-item';
import { Spinner } from '../../ui/spinner';
import { TabScreen } from '../../ui/tab-screen';
import { commonStyles, spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { QueryStatus } from '../sharing/query-status';
import { ActivityRow } from './activity-row';
import { useActivityQuery } from './use-activity-query';
import { useMarkActivitySeen } from './use-mark-activity-seen';
import { useNowMs } from './use-now-ms';

export function ActivityScreen() {
  return (
    <TabScreen title="Activity">
      <ActivityFeed />
    </TabScreen>
  );
}

function ActivityFeed() {
  const query = useActivityQuery();
  const items = query.data?.pages.flatMap((page) => page.items);
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const newlySeenIds = useMarkActivitySeen(items ?? []);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (!items) return <QueryStatus query={query} />;
  if (items.length === 0) {
    return (
      <EmptyState
        glyph={Bell}
        title="Nothing new yet"
        message="Follow a friend's list or build one together, and new places show up here."
      />
    );
  }
  return (
    <View style={styles.feed}>
      {(!isOnline || query.isError) && (
        <View style={styles.banner}>
          <Banner
            glyph={CloudOff}
            message={isOnline ? getErrorMessage(query.error) : OFFLINE_MESSAGE}
            action={
              isOnline && (
                <Button label="Retry" variant="plain" onPress={() => void query.refetch()} />
              )
            }
          />
        </View>
      )}
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
            <ActivityRow
              item={item}
              isNew={item.isUnread || newlySeenIds.includes(item.id)}
              nowMs={nowMs}
            />
          </GroupedItem>
        )}
        contentContainerStyle={styles.content}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={loadNextPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  content: { paddingVertical: spacing.lg },
  banner: { ...commonStyles.contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
