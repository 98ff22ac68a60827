import { useLocalSearchParams } from 'expo-router';
import { AllPlacesScreen } from '../../features/saved-search/all-places-screen';

export default function AllPlacesRoute() {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return <AllPlacesScreen autoFocusSearch={focus === 'search'} />;
}
