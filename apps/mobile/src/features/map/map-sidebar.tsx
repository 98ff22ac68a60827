import type { PlaceRef } from '@restaurant-list/core/place';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedItem } from '../../ui/grouped-item';
import { spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { PlaceRow } from '../saved-search/place-row';
import { useMarkerItems } from './use-marker-items';

interface MapSidebarProps {
  header: ReactNode;
  places: readonly PlaceRef[];
  onSelectPlace: (place: PlaceRef) => void;
}

/** The map's markers as rows, for a wide screen. */
export function MapSidebar({ header, places, onSelectPlace }: MapSidebarProps) {
  const items = useMarkerItems(places);
  return (
    <>
      {header}
      <VirtualList
        data={items}
        keyExtractor={(_, index) => String(index)}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
            <PlaceRow item={item} query="" onPress={() => onSelectPlace(item.place)} />
          </GroupedItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
