import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Holds `value` still while the screen is covered, so edits elsewhere do not redraw the map. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
