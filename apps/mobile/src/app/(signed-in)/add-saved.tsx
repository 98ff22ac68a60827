import { useLocalSearchParams } from 'expo-router';
import { AddSavedPlacesScreen } from '../../features/lists/add-saved-places-screen';

export default function AddSavedPlacesRoute() {
  const { listId = '' } = useLocalSearchParams<{ listId?: string }>();
  return <AddSavedPlacesScreen listId={listId} />;
}
