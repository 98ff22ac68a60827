import {
  rankSuggestions,
  type Suggestion,
  type SuggestionCriteria,
} from '@restaurant-list/core/suggestions';
import { useMemo } from 'react';
import { useEntriesByListId, useLists, usePlaces, useVisits } from '../../data/collection-hooks';
import { useValueWhileFocused } from '../map/use-value-while-focused';

export function useSuggestions({ origin, cuisine, familiarity }: SuggestionCriteria): Suggestion[] {
  const places = useValueWhileFocused(usePlaces());
  const visits = useVisits();
  const visibleLists = useLists();
  const entriesByListId = useEntriesByListId();

  return useMemo(() => {
    const lists = visibleLists.map(({ id, name }) => ({
      name,
      placeRefs: Array.from(entriesByListId.get(id)?.values() ?? [], (entry) => entry.placeRef),
    }));
    return rankSuggestions({ places, visits, lists }, { origin, cuisine, familiarity });
  }, [places, visits, visibleLists, entriesByListId, origin, cuisine, familiarity]);
}
