import type { SuggestionCriteria } from '@restaurant-list/core/suggestions';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/scroll-content';
import { SuggestionCard } from './suggestion-card';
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
      />
    );
  }
  return (
    <ScrollContent>
      {suggestions.slice(0, visibleCount).map((suggestion) => (
        <SuggestionCard key={suggestion.place.providerPlaceId} suggestion={suggestion} />
      ))}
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
