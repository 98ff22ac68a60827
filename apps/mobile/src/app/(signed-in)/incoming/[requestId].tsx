import { useLocalSearchParams } from 'expo-router';
import { IncomingShareScreen } from '../../../features/imports/incoming-share-screen';

export default function IncomingShareRoute() {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <IncomingShareScreen key={requestId} requestId={requestId} />;
}
