import { useLocalSearchParams } from 'expo-router';
import { AddPlaceScreen } from '../../features/add-place/add-place-screen';

export default function AddPlaceRoute() {
  const { listId } = useLocalSearchParams<{ listId?: string }>();
  return <AddPlaceScreen listId={listId ?? null} />;
}
