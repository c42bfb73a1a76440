import { RefusalError } from '@feltnight/domain/common';
import { MIN_TOWN_SEARCH_LENGTH, searchTowns } from '@feltnight/domain/towns';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 100;
const LOAD_ERROR = new RefusalError(
  'towns-unavailable',
  "The town list didn't load. Check your connection and try again.",
);

/**
 * Returns `{ towns, error, isActive, isSearching }` for `text`. The previous `towns` stay while
 * `isSearching`, and `isActive` is false while `text` is too short.
 */
export function useTownSearch(text) {
  const [result, setResult] = useState({ text: '', towns: [], error: null });

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await searchTowns(text).then(
        (towns) => ({ towns, error: null }),
        () => ({ towns: [], error: LOAD_ERROR }),
      );
      if (isCurrent) setResult({ text, ...outcome });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [text]);

  return {
    towns: result.towns,
    error: result.error,
    isActive: text.trim().length >= MIN_TOWN_SEARCH_LENGTH,
    isSearching: result.text !== text,
  };
}
