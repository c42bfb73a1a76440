import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from './useIsMotionReduced.js';

const SPRING = { damping: 14, stiffness: 180, mass: 1, useNativeDriver: true };

/** Returns an animated value that starts at `initialValue` and springs to each new `toValue`. */
export function useSpring(toValue, initialValue = toValue) {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTargetRef = useRef(initialValue);
  useEffect(() => {
    if (toValue === previousTargetRef.current) return;
    previousTargetRef.current = toValue;
    if (isMotionReduced) value.setValue(toValue);
    else Animated.spring(value, { ...SPRING, toValue }).start();
  }, [value, toValue, isMotionReduced]);
  return value;
}
