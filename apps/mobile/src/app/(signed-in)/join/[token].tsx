import { useLocalSearchParams } from 'expo-router';
import { InviteScreen } from '../../../features/sharing/invite-screen';

export default function InviteRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InviteScreen token={token} />;
}
