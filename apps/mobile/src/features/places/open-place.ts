import { router } from 'expo-router';

export function openPlace(providerPlaceId: string): void {
  router.push({ pathname: '/place', params: { id: providerPlaceId } });
}
