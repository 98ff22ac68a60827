import type { PlaceItem } from '@restaurant-list/core/place-item';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { GroupedItem } from '../../ui/grouped-item';
import { SplitView } from '../../ui/split-view';
import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { VirtualList } from '../../ui/virtual-list';
import { PlaceMap } from '../map/place-map';
import { openPlace } from '../places/open-place';
import { MapChip, PlaceBrowserToolbar, SelectionChip } from './place-browser-toolbar';
import { PlaceRow } from './place-row';
import { SortChip } from './sort-chip';
import type { PlaceBrowserState } from './use-place-browser';

interface PlaceBrowserProps {
  browser: PlaceBrowserState;
  /** Scrolls with the rows, above the search field. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** A button for when the search finds nothing. */
  noMatchesAction?: ReactNode;
  isSelectable?: boolean;
  autoFocusSearch?: boolean;
  getFootnote?: (item: PlaceItem) => string;
  onOpenItem?: (item: PlaceItem) => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** Searchable, sortable rows of places. The map replaces them on request, or sits beside them. */
export function PlaceBrowser({
  browser,
  header,
  emptyState,
  noMatchesAction,
  isSelectable = false,
  autoFocusSearch,
  getFootnote,
  onOpenItem = (item) => openPlace(item.place.providerPlaceId),
  onScroll,
}: PlaceBrowserProps) {
  const { query, setQuery, sortControl, selection, allItems, matchingItems } = browser;
  const { isMapRequested, setIsMapRequested } = browser;
  const { selectedIds, toggleId } = selection;
  const isWide = useIsWide();
  const hasPlaces = allItems.length > 0;
  const mapChip = <MapChip isMapShown={isMapRequested} onChange={setIsMapRequested} />;
  const map = <ItemMap items={matchingItems} onOpenItem={onOpenItem} />;

  if (isMapRequested && hasPlaces && !isWide) {
    return (
      <>
        <PlaceBrowserToolbar query={query} onChangeQuery={setQuery}>
          {mapChip}
        </PlaceBrowserToolbar>
        {map}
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

  const list = (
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
      ListEmptyComponent={hasPlaces ? <NoMatches>{noMatchesAction}</NoMatches> : emptyState}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
    />
  );
  return <SplitView list={list} map={isWide && hasPlaces && map} />;
}

interface ItemMapProps {
  items: PlaceItem[];
  onOpenItem: (item: PlaceItem) => void;
}

function ItemMap({ items, onOpenItem }: ItemMapProps) {
  const places = useMemo(() => items.map((item) => item.place), [items]);
  return <PlaceMap places={places} onOpenItem={onOpenItem} />;
}

function NoMatches({ children }: { children: ReactNode }) {
  return (
    <EmptyState
      glyph={SearchX}
      title="No matches"
      message="Try a name, a dish from your notes, a cuisine or a neighbourhood."
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
