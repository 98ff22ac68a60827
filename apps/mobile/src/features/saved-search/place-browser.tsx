import type { PlaceItem } from '@restaurant-list/core/place-item';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { GroupedItem } from '../../ui/grouped-item';
import { spacing } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { PlaceMap } from '../map/place-map';
import { openPlace } from '../places/open-place';
import { MapChip, PlaceBrowserToolbar, SelectionChip } from './place-browser-toolbar';
import { PlaceRow } from './place-row';
import { SortChip } from './sort-chip';
import type { PlaceBrowserState } from './use-place-browser';

const MIN_SPLIT_VIEW_WIDTH = 900;
const SIDEBAR_WIDTH = 420;

interface PlaceBrowserProps {
  browser: PlaceBrowserState;
  /** Scrolls with the rows, above the search field. */
  header?: ReactNode;
  emptyState: ReactElement;
  isSelectable?: boolean;
  autoFocusSearch?: boolean;
  getFootnote?: (item: PlaceItem) => string;
  onOpenItem?: (item: PlaceItem) => void;
}

/** Searchable, sortable rows of places. The map replaces them on request, or sits beside them. */
export function PlaceBrowser({
  browser,
  header,
  emptyState,
  isSelectable = false,
  autoFocusSearch,
  getFootnote,
  onOpenItem = (item) => openPlace(item.place.providerPlaceId),
}: PlaceBrowserProps) {
  const { query, setQuery, sortControl, selection, allItems, matchingItems } = browser;
  const { isMapRequested, setIsMapRequested } = browser;
  const { selectedIds, toggleId } = selection;
  const isWide = useWindowDimensions().width >= MIN_SPLIT_VIEW_WIDTH;
  const hasPlaces = allItems.length > 0;
  const mapChip = <MapChip isMapShown={isMapRequested} onChange={setIsMapRequested} />;

  if (isMapRequested && hasPlaces && !isWide) {
    return (
      <>
        <PlaceBrowserToolbar query={query} onChangeQuery={setQuery}>
          {mapChip}
        </PlaceBrowserToolbar>
        <ItemMap items={matchingItems} />
      </>
    );
  }

  const toolbar = (
    <PlaceBrowserToolbar query={query} autoFocus={autoFocusSearch} onChangeQuery={setQuery}>
      {!isWide && !selectedIds && mapChip}
      <SortChip {...sortControl} />
      {isSelectable && <SelectionChip items={matchingItems} selection={selection} />}
    </PlaceBrowserToolbar>
  );

  function renderItem({ item, index }: { item: PlaceItem; index: number }) {
    const toggleItem = () => toggleId(item.place.providerPlaceId);
    return (
      <GroupedItem isFirst={index === 0} isLast={index === matchingItems.length - 1}>
        <PlaceRow
          item={item}
          query={query}
          footnote={getFootnote?.(item)}
          isSelected={selectedIds?.has(item.place.providerPlaceId)}
          onPress={selectedIds ? toggleItem : () => onOpenItem(item)}
          onLongPress={isSelectable ? toggleItem : undefined}
        />
      </GroupedItem>
    );
  }

  const isSplit = isWide && hasPlaces;
  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.sidebar : styles.fill}>
        <VirtualList
          data={matchingItems}
          renderItem={renderItem}
          // Rows hold no state, so a sort or search updates them instead of remounting them.
          keyExtractor={(_, index) => String(index)}
          ListHeaderComponent={
            <>
              {header}
              {hasPlaces && toolbar}
            </>
          }
          ListEmptyComponent={hasPlaces ? <NoMatches /> : emptyState}
          contentContainerStyle={styles.content}
        />
      </View>
      {isSplit && <ItemMap items={matchingItems} />}
    </View>
  );
}

function ItemMap({ items }: { items: PlaceItem[] }) {
  const places = useMemo(() => items.map((item) => item.place), [items]);
  return (
    <View style={styles.fill}>
      <PlaceMap places={places} />
    </View>
  );
}

function NoMatches() {
  return (
    <EmptyState
      glyph={SearchX}
      title="No matches"
      message="Try a name, a dish from your notes, a cuisine or a neighbourhood."
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH },
  content: { paddingBottom: spacing.xl },
});
