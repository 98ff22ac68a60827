import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` as of the screen's last focus, so edits elsewhere do not recompute the screen. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
