import { useLocalSearchParams } from 'expo-router';
import { AddPlaceScreen } from '../../features/add-place/add-place-screen';

export default function AddPlaceRoute() {
  const { listId, query } = useLocalSearchParams<{ listId?: string; query?: string }>();
  return <AddPlaceScreen listId={listId ?? null} initialQuery={query} />;
}
