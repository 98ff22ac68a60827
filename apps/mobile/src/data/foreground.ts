import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
}
