import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns false until this screen is first focused, and true from then on. */
export function useHasBeenFocused() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}
