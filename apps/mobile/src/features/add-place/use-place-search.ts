import type { Coordinates } from '@restaurant-list/core/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../data/app-provider';
import { createPlaceSearch } from './place-search';

const DEBOUNCE_MS = 120;

export function usePlaceSearch(query: string, locationBias: Coordinates | undefined) {
  const api = useApi();
  const [debouncedQuery] = useDebounce(query.trim(), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['place-search', debouncedQuery, locationBias],
    queryFn: () => createPlaceSearch(api).search(debouncedQuery, locationBias),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
}
