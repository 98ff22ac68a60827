import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsInForeground } from '../../data/foreground';

/**
 * Calls `onLeave` when the screen is covered or removed, and when the app moves to the background,
 * where the system may terminate it without notice.
 */
export function useLeaveEffect(onLeave: () => void): void {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => {
    if (isFocused && isInForeground) return () => handleLeave();
  }, [isFocused, isInForeground]);
}
