import type { Viewer } from '@restaurant-list/core/place-item';
import { summarizeVisits } from '@restaurant-list/core/rating';
import { useMemo } from 'react';
import { usePlacesById, useVisits } from '../../data/collection-hooks';
import { useLocation } from '../location/use-location';
import { useValueWhileFocused } from '../map/use-value-while-focused';

export function useViewer(): Viewer {
  const placesById = useValueWhileFocused(usePlacesById());
  const visits = useValueWhileFocused(useVisits());
  const { location } = useLocation();
  return useMemo(
    () => ({ placesById, visitSummaries: summarizeVisits(visits), location }),
    [placesById, visits, location],
  );
}
