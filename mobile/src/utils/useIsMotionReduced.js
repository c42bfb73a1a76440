import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set();
let isMotionReduced = false;

function handleChange(value) {
  isMotionReduced = value;
  listeners.forEach((listener) => listener());
}

function subscribeToChanges(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);

/** Returns the system's "reduce motion" setting. Reanimated's own hook would load it at launch. */
export function useIsMotionReduced() {
  return useSyncExternalStore(subscribeToChanges, () => isMotionReduced);
}
