import type { Coordinates } from '@restaurant-list/core/geo';
import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { loadMapCenter } from '../map/last-map-view';
import { useLocation } from './use-location';

/** Returns where to look first for a restaurant: around the user, else where their map is. */
export function useLocationBias(): Coordinates | undefined {
  const user = useUser();
  const [mapCenter] = useState(() => loadMapCenter(user.id));
  return useLocation().location ?? mapCenter;
}
