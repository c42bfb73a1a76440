import { useState } from 'react';

/**
 * Withholds the stored data of `query` until the server has confirmed it or cannot be reached.
 * Use it where an outdated copy would mislead, as in a form's initial values.
 */
export function useConfirmedQuery(query) {
  const [isSettled, setIsSettled] = useState(false);
  if (!isSettled && (query.isLive || query.isStale)) setIsSettled(true);
  return isSettled ? query : { ...query, data: undefined };
}
