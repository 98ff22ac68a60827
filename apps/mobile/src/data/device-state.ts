import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground changes to TanStack Query, where the app reads both. */
export function trackDeviceState(): void {
  // The reachability probe calls a third party, and only the link state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS sends no network events to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}
