import type { Coordinates } from '@restaurant-list/core/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { usePlaceSearch } from '../../data/app-provider';

const DEBOUNCE_MS = 120;

export function useSearchResults(query: string, locationBias: Coordinates | undefined) {
  const placeSearch = usePlaceSearch();
  const [debouncedQuery] = useDebounce(query.trim(), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['place-search', debouncedQuery, locationBias],
    queryFn: () => placeSearch.search(debouncedQuery, locationBias),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
}
