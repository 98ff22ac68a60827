import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { MAX_QUERY_LENGTH } from '@restaurant-list/core/place-search';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { ScrollContent } from '../../ui/scroll-content';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { commonStyles, spacing } from '../../ui/theme';
import { useLocation } from '../location/use-location';
import { useLocationBias } from '../location/use-location-bias';
import { PinForm } from './pin-form';
import { SearchResults } from './search-results';

interface PlacePickerProps {
  initialQuery?: string;
  /** Where to search and pin, instead of around the user. */
  near?: Coordinates;
  /** Another way to find a place, offered under the search results. */
  extraRow?: ReactNode;
  onPick: (details: PlaceDetails) => void;
}

/** Finds a restaurant in the dataset, or lets the user pin one that it lacks. */
export function PlacePicker({ initialQuery = '', near, extraRow, onPick }: PlacePickerProps) {
  const { location, requestLocation } = useLocation();
  const defaultBias = useLocationBias();
  const [query, setQuery] = useState(initialQuery);
  const [isPinning, setIsPinning] = useState(false);
  const locationBias = near ?? defaultBias;

  if (isPinning)
    return (
      <PinForm
        initialName={query}
        initialCoordinates={locationBias}
        onSubmit={onPick}
        onCancel={() => setIsPinning(false)}
      />
    );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Restaurant name"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          onChangeText={setQuery}
        />
      </View>
      <ScrollContent>
        <SearchResults query={query} locationBias={locationBias} onPick={onPick} />
        <Section>
          {!location && !near && (
            <Row
              leading={<Icon glyph={Navigation} color="tint" />}
              title="Search near me"
              onPress={() => void requestLocation()}
            />
          )}
          <Row
            leading={<Icon glyph={MapPinPlus} color="tint" />}
            title="Can't find it?"
            subtitle="Name it and drop a pin"
            hasChevron
            onPress={() => setIsPinning(true)}
          />
          {extraRow}
        </Section>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...commonStyles.contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
