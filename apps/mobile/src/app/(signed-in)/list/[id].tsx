import { useLocalSearchParams } from 'expo-router';
import { ListDetailScreen } from '../../../features/lists/list-detail-screen';

export default function ListDetailRoute() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <ListDetailScreen listId={id} />;
}
