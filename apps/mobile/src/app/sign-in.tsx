import { useLocalSearchParams } from 'expo-router';
import { SignInScreen } from '../features/auth/sign-in-screen';

export default function SignInRoute() {
  const { returnPath } = useLocalSearchParams<{ returnPath?: string }>();
  return <SignInScreen returnPath={returnPath} />;
}
