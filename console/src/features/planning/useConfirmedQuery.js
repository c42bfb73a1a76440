import { useState } from 'react';

/**
 * Withholds the stored data of `query` until the server has confirmed it or cannot be reached.
 * A form reads its initial values once, so they must not come from an outdated copy.
 */
export function useConfirmedQuery(query) {
  const [isSettled, setIsSettled] = useState(false);
  if (!isSettled && (query.isLive || query.isStale)) setIsSettled(true);
  return isSettled ? query : { ...query, data: undefined };
}
