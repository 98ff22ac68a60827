import type { Suggestion, SuggestionCriteria } from '@restaurant-list/core/suggestions';
import { router } from 'expo-router';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/theme';
import { DEVICE_DISTANCE_UNIT } from '../location/distance-unit';
import { openPlace } from '../places/open-place';
import { PlaceSummary } from '../places/place-summary';
import { describeReasons } from './describe-reasons';
import { useSuggestions } from './use-suggestions';

const PAGE_SIZE = 3;

export function Shortlist(criteria: SuggestionCriteria) {
  const suggestions = useSuggestions(criteria);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (suggestions.length === 0) {
    return (
      <EmptyState
        glyph={UtensilsCrossed}
        title="Nothing fits around here"
        message="Change a filter, or move the map to where you have saved places."
      >
        <Button label="Go to the map" variant="secondary" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  return (
    <ScrollContent>
      <View style={styles.cards}>
        {suggestions.slice(0, visibleCount).map((suggestion) => (
          <SuggestionCard key={suggestion.place.providerPlaceId} suggestion={suggestion} />
        ))}
      </View>
      {suggestions.length > visibleCount && (
        <Button
          label="More ideas"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ScrollContent>
  );
}

function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { place } = suggestion;
  return (
    <Section>
      <PlaceSummary
        item={{ place, isSaved: place.createdAt !== undefined }}
        reasons={describeReasons(suggestion, new Date(), DEVICE_DISTANCE_UNIT)}
        onPress={() => openPlace(place.providerPlaceId)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
