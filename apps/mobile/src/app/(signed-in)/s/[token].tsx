import { useLocalSearchParams } from 'expo-router';
import { SharedListScreen } from '../../../features/sharing/shared-list-screen';

export default function SharedListRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <SharedListScreen token={token} />;
}
