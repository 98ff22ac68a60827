import type { Cuisine } from '@restaurant-list/core/cuisine';
import type { SuggestionCriteria } from '@restaurant-list/core/suggestions';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../data/collection-hooks';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { CuisineChip } from '../../ui/cuisine-chip';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { commonStyles } from '../../ui/theme';
import { useLocation } from '../location/use-location';
import { loadMapCenter } from '../map/last-map-view';
import { Shortlist } from './shortlist';

const FAMILIARITY_OPTIONS = [
  { value: 'new', label: 'Somewhere new' },
  { value: 'favourite', label: 'A favourite' },
] as const;

export function SuggestionsScreen() {
  const user = useUser();
  const { location, requestLocation } = useLocation();
  const [mapCenter] = useState(() => loadMapCenter(user.id));
  const [prefersMapCenter, setPrefersMapCenter] = useState(false);
  const [cuisine, setCuisine] = useState<Cuisine | null>(null);
  const [familiarity, setFamiliarity] = useState<SuggestionCriteria['familiarity']>(null);
  const isNearUser = location !== undefined && !prefersMapCenter;
  const origin = isNearUser ? location : mapCenter;

  function selectUserLocation() {
    setPrefersMapCenter(false);
    void requestLocation();
  }

  return (
    <Screen title="Where should we eat?">
      <View style={commonStyles.contentColumn}>
        <ChipRow>
          <Chip role="radio" label="Near me" isSelected={isNearUser} onPress={selectUserLocation} />
          {mapCenter && (
            <Chip
              role="radio"
              label="Near the map's centre"
              isSelected={!isNearUser}
              onPress={() => setPrefersMapCenter(true)}
            />
          )}
        </ChipRow>
        <ChipRow>
          <CuisineChip cuisine={cuisine} onChange={setCuisine} />
          {FAMILIARITY_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={familiarity === value}
              onPress={() => setFamiliarity(familiarity === value ? null : value)}
            />
          ))}
        </ChipRow>
      </View>
      {origin ? (
        <Shortlist origin={origin} cuisine={cuisine} familiarity={familiarity} />
      ) : (
        <EmptyState
          glyph={Navigation}
          title="Where are you?"
          message="Share your location, or zoom the map in on where you want to eat."
        >
          <Button label="Use my location" onPress={selectUserLocation} />
        </EmptyState>
      )}
    </Screen>
  );
}
