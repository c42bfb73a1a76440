import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` on mount, and all of them in a background render
 * after it, so that a long list does not delay the page's first paint.
 */
export function useProgressiveList(items, initialCount) {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? items : items.slice(0, initialCount);
}
