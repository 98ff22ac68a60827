import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const OFFLINE_MESSAGE = "You're offline";

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
