import { useLocalSearchParams } from 'expo-router';
import { PlaceDetailScreen } from '../../features/places/place-detail-screen';

export default function PlaceDetailRoute() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <PlaceDetailScreen providerPlaceId={id} />;
}
