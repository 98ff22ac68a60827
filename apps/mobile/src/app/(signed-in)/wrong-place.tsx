import { useLocalSearchParams } from 'expo-router';
import { WrongPlaceScreen } from '../../features/places/wrong-place-screen';

export default function WrongPlaceRoute() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <WrongPlaceScreen providerPlaceId={id} />;
}
