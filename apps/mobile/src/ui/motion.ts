import { AccessibilityInfo } from 'react-native';

let isMotionReduced = false;

function setIsMotionReduced(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
}

void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);

/** Returns `durationMs`, or 0 while the device's Reduce Motion setting is on. */
export function getAnimationDurationMs(durationMs: number): number {
  return isMotionReduced ? 0 : durationMs;
}
