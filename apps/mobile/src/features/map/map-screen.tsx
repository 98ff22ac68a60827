import type { PlaceRef } from '@restaurant-list/core/place';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useEntriesByListId,
  useHasSynced,
  useLists,
  usePlaces,
  useVisits,
} from '../../data/collection-hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SplitView } from '../../ui/split-view';
import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { openPlace } from '../places/open-place';
import { SuggestionsButton } from '../suggestions/suggestions-button';
import { BUILDING_ZOOM, NEIGHBOURHOOD_ZOOM } from './camera';
import { FilterChips } from './filter-chips';
import { FirstPlaceCard } from './first-place-card';
import { LocateButton } from './locate-button';
import { EMPTY_FILTER, filterPlaces, type MapFilter } from './map-filter';
import { MapHeader } from './map-header';
import { MapSidebar } from './map-sidebar';
import { SelectableMap } from './selectable-map';
import { useAddedPlacesEffect } from './use-added-places-effect';
import { useMapCamera } from './use-map-camera';
import { useValueWhileFocused } from './use-value-while-focused';

export function MapScreen() {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasSynced = useHasSynced();
  const lists = useLists();
  const savedPlaces = useValueWhileFocused(usePlaces());
  const visits = useValueWhileFocused(useVisits());
  const entriesByListId = useValueWhileFocused(useEntriesByListId());
  const { cameraTarget, moveCamera, recordCamera } = useMapCamera(savedPlaces);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const isListRemoved = filter.listId !== null && !lists.some(({ id }) => id === filter.listId);
  if (isListRemoved) setFilter({ ...filter, listId: null });

  const getListPlaces = useCallback(
    (listId: string | null): readonly PlaceRef[] =>
      listId === null
        ? savedPlaces
        : Array.from(entriesByListId.get(listId)?.values() ?? [], (entry) => entry.placeRef),
    [savedPlaces, entriesByListId],
  );
  const visiblePlaces = useMemo(
    () => filterPlaces(getListPlaces(filter.listId), visits, filter),
    [getListPlaces, visits, filter],
  );
  const isEmpty = savedPlaces.length === 0 && filter.listId === null;
  const hasPlacesOrLists = savedPlaces.length > 0 || lists.length > 0;
  const hasSidebar = isWide && !isEmpty;

  useAddedPlacesEffect((addedPlaces) => {
    setFilter(EMPTY_FILTER);
    moveCamera(addedPlaces);
  });

  function changeFilter(nextFilter: MapFilter) {
    setFilter(nextFilter);
    if (nextFilter.listId === null || nextFilter.listId === filter.listId) return;
    // A list is often about another city.
    const listPlaces = getListPlaces(nextFilter.listId);
    if (listPlaces.length > 0) moveCamera(listPlaces);
  }

  function showPlace({ providerPlaceId, lat, lng }: PlaceRef) {
    setSelectedIds([providerPlaceId]);
    moveCamera({ lat, lng, zoom: BUILDING_ZOOM });
  }

  const header = (
    <View style={{ marginTop: insets.top + spacing.md }}>
      {!isEmpty && <MapHeader />}
      {hasPlacesOrLists && <FilterChips filter={filter} onChange={changeFilter} />}
    </View>
  );
  const sidebar = <MapSidebar header={header} places={visiblePlaces} onSelectPlace={showPlace} />;
  const map = (
    <SelectableMap
      places={visiblePlaces}
      cameraTarget={cameraTarget}
      onCameraChange={recordCamera}
      onZoomToCluster={moveCamera}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
      onOpenItem={({ place }) => openPlace(place.providerPlaceId)}
      header={!hasSidebar && header}
      footer={
        <>
          <View style={styles.controls}>
            {hasPlacesOrLists && <SuggestionsButton />}
            <LocateButton
              onLocate={(location) => moveCamera({ ...location, zoom: NEIGHBOURHOOD_ZOOM })}
            />
          </View>
          {isEmpty && hasSynced && <FirstPlaceCard />}
          {!isEmpty && visiblePlaces.length === 0 && (
            <NoMatchesBanner onClearFilters={() => setFilter(EMPTY_FILTER)} />
          )}
        </>
      }
    />
  );
  return <SplitView list={hasSidebar && sidebar} map={map} />;
}

function NoMatchesBanner({ onClearFilters }: { onClearFilters: () => void }) {
  const action = <Button label="Clear filters" variant="plain" onPress={onClearFilters} />;
  return <Banner glyph={SearchX} message="No places match" action={action} />;
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
