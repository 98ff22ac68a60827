import type { PlaceItem } from '@restaurant-list/core/place-item';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { Icon } from '../../ui/icon';
import { SearchField } from '../../ui/search-field';
import { commonStyles, spacing } from '../../ui/theme';
import type { Selection } from './use-selection';

interface PlaceBrowserToolbarProps {
  query: string;
  autoFocus?: boolean;
  onChangeQuery: (query: string) => void;
  /** Chips under the search field. */
  children: ReactNode;
}

export function PlaceBrowserToolbar({
  query,
  autoFocus,
  onChangeQuery,
  children,
}: PlaceBrowserToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField
          label="Search places and notes"
          value={query}
          autoFocus={autoFocus}
          onChangeText={onChangeQuery}
        />
      </View>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

export function MapChip({
  isMapShown,
  onChange,
}: {
  isMapShown: boolean;
  onChange: (isMapShown: boolean) => void;
}) {
  return (
    <Chip
      label="Map"
      leading={<Icon glyph={MapIcon} color={isMapShown ? 'onTint' : 'text'} size={16} />}
      isSelected={isMapShown}
      onPress={() => onChange(!isMapShown)}
    />
  );
}

/** Starts selection mode, and then selects or deselects all of `items`. */
export function SelectionChip({ items, selection }: { items: PlaceItem[]; selection: Selection }) {
  const { selectedIds, selectIds } = selection;
  if (!selectedIds)
    return <Chip role="button" label="Select" isSelected={false} onPress={() => selectIds([])} />;

  const ids = items.map(({ place }) => place.providerPlaceId);
  const isAllSelected = ids.length > 0 && ids.every((id) => selectedIds.has(id));
  return (
    <Chip
      label="Select all"
      isSelected={isAllSelected}
      onPress={() => selectIds(isAllSelected ? [] : [...selectedIds, ...ids])}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { ...commonStyles.contentColumn, gap: spacing.xs, paddingVertical: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
});
