import { toListItem, type ListItem } from '@restaurant-list/core/place-item';
import type { List } from '@restaurant-list/core/list';
import { sortItems, type SortOrder } from '@restaurant-list/core/sort-order';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntriesByListId, useLists, usePlacesById } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { formatCount, joinDetails } from '../../ui/format';
import { Row } from '../../ui/row';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { TabScreen } from '../../ui/tab-screen';
import { spacing } from '../../ui/theme';
import { DEVICE_DISTANCE_UNIT } from '../location/distance-unit';
import { formatDistance } from '../location/format-distance';
import { CollectionEmptyState } from '../places/collection-empty-state';
import { SortChip } from '../saved-search/sort-chip';
import { useSortOrder } from '../saved-search/use-sort-order';
import { useViewer } from '../saved-search/use-viewer';
import { RatingBadge } from '../visits/rating-stars';
import { describeOwner } from './describe-list';
import { ListEmoji, ListGlyph } from './list-emoji';
import { NewListSheet, useNewListSheet } from './new-list-sheet';

const TILE_SIZE = 48;
const GROUP_TITLES = ['My lists', 'Collaborative', 'Following'] as const;

function getGroupTitle(list: List): (typeof GROUP_TITLES)[number] {
  if (list.role === 'follower') return 'Following';
  return list.isCollaborative ? 'Collaborative' : 'My lists';
}

export function ListsScreen() {
  const sortControl = useSortOrder('lists');
  const items = sortItems(useListItems(), sortControl.sortOrder);
  const { isOpen, openSheet, closeSheet } = useNewListSheet();
  const groups = GROUP_TITLES.map((title) => ({
    title,
    items: items.filter(({ list }) => getGroupTitle(list) === title),
  })).filter((group) => group.items.length > 0);

  return (
    <TabScreen
      title="Lists"
      headerActions={
        <Button
          label="New list"
          variant="plain"
          glyph={Plus}
          style={styles.newListButton}
          onPress={openSheet}
        />
      }
    >
      <ScrollContent>
        <Section>
          <AllPlacesRow />
        </Section>
        {items.length === 0 ? (
          <CollectionEmptyState
            glyph={ListPlus}
            title="No lists yet"
            message="Start one for a trip, a craving or date nights, then share it with friends."
          >
            <Button label="Start a list" onPress={openSheet} />
          </CollectionEmptyState>
        ) : (
          <View style={styles.sortBar}>
            <SortChip {...sortControl} />
          </View>
        )}
        {groups.map((group) => (
          <Section key={group.title} title={group.title}>
            {group.items.map((item) => (
              <ListRow key={item.list.id} item={item} sortOrder={sortControl.sortOrder} />
            ))}
          </Section>
        ))}
      </ScrollContent>
      {isOpen && <NewListSheet isUpgradeOffered onClose={closeSheet} />}
    </TabScreen>
  );
}

function useListItems(): ListItem[] {
  const lists = useLists();
  const entriesByListId = useEntriesByListId();
  const viewer = useViewer();
  return useMemo(
    () =>
      lists.map((list) =>
        toListItem(list, [...(entriesByListId.get(list.id)?.values() ?? [])], viewer),
      ),
    [lists, entriesByListId, viewer],
  );
}

function AllPlacesRow() {
  const placeCount = usePlacesById().size;
  return (
    <Row
      title="All places"
      subtitle={`${placeCount.toLocaleString()} saved`}
      leading={<ListGlyph glyph={Bookmark} size={TILE_SIZE} />}
      hasChevron
      onPress={() => router.push('/saved')}
    />
  );
}

function ListRow({ item, sortOrder }: { item: ListItem; sortOrder: SortOrder }) {
  const { list, placeCount, visitedCount, rating, distanceMeters } = item;
  return (
    <Row
      title={list.name}
      subtitle={joinDetails(
        formatCount(placeCount, 'place'),
        sortOrder === 'distance' &&
          distanceMeters !== undefined &&
          `nearest ${formatDistance(distanceMeters, DEVICE_DISTANCE_UNIT)}`,
        visitedCount > 0 && `${visitedCount.toLocaleString()} visited`,
        list.role !== 'owner' && describeOwner(list),
      )}
      leading={<ListEmoji emoji={list.emoji} size={TILE_SIZE} />}
      trailing={sortOrder === 'rating' && rating !== undefined && <RatingBadge rating={rating} />}
      hasChevron
      onPress={() => router.push(`/list/${list.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  newListButton: { paddingHorizontal: spacing.sm },
  sortBar: { flexDirection: 'row', marginVertical: -spacing.md },
});
