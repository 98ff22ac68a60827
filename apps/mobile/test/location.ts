import type { Coordinates } from '@restaurant-list/core/geo';
import * as Location from 'expo-location';

/** Makes the mocked expo-location answer the next read with permission and this position. */
export function grantLocation({ lat, lng }: Coordinates) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValueOnce({ coords: { latitude: lat, longitude: lng } });
}
