import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Holds `value` while the screen is covered, so that edits made above it recompute nothing here. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
