import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Tracks whether the view that receives `handleScroll` has scrolled more than `offset` points. */
export function useIsScrolledPast(offset: number) {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  return {
    isScrolledPast,
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolledPast(nativeEvent.contentOffset.y > offset),
  };
}
