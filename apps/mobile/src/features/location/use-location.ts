import type { Coordinates } from '@restaurant-list/core/geo';
import { MINUTE_MS } from '@restaurant-list/core/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { showErrorToast } from '../../ui/toast';

const QUERY_KEY = ['location'];
const MAX_POSITION_AGE_MS = MINUTE_MS;

interface DeviceLocation {
  /** Undefined without permission, and until the first position arrives. */
  location: Coordinates | undefined;
  /** Asks for permission if needed. On failure it tells the user and resolves to undefined. */
  requestLocation: () => Promise<Coordinates | undefined>;
}

/** Reads the device's position if the user has allowed it. Only `requestLocation` prompts. */
export function useLocation(): DeviceLocation {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readLocationIfPermitted,
    staleTime: MAX_POSITION_AGE_MS,
    networkMode: 'always',
  });

  async function requestLocation() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) {
        const location = await readLocation({ mayShowUserSettingsDialog: true });
        return queryClient.setQueryData<Coordinates>(QUERY_KEY, location);
      }
      showErrorToast('Location is off', 'Allow it in your settings.');
    } catch {
      showErrorToast("Couldn't find your location");
    }
    return undefined;
  }

  return { location: data ?? undefined, requestLocation };
}

async function readLocationIfPermitted(): Promise<Coordinates | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  // Closing Android's "turn on location" dialog refocuses the app, which would open it again.
  return granted ? readLocation({ mayShowUserSettingsDialog: false }) : null;
}

async function readLocation(options: Location.LocationOptions): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, ...options }));
  return { lat: coords.latitude, lng: coords.longitude };
}
