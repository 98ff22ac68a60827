import { useNavigation, usePathname } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';

/** Returns the path that the user asked for, even before its screen has rendered. */
export function useRequestedPath(): string {
  const pathname = usePathname();
  const navigationState = useNavigation().getState();
  if (pathname !== '/' || !navigationState) return pathname;

  // Android delivers the launch URL late, and then only the navigation state has it at first.
  const launchPath = findFocusedRoute(navigationState)?.path ?? '/';
  return launchPath.startsWith('/') ? launchPath : `/${launchPath}`;
}
