import { ACTIVE_MEMBERSHIPS_QUERY, GUESTS_QUERY } from '@feltnight/api/queries';
import { sortByDisplayName } from '@feltnight/domain/common';
import { combineQueries, useQuery } from '@feltnight/state';
import { useMemo } from 'react';

/** Returns members and guests by name, as `{ playerId, userId, displayName }`. */
function listClubPlayers(memberships, guests) {
  return sortByDisplayName([
    ...memberships.map(({ userId, displayName }) => ({ playerId: userId, userId, displayName })),
    ...guests.map(({ id, displayName }) => ({ playerId: id, userId: null, displayName })),
  ]);
}

/** Subscribes to everyone who can enter a tournament. A guest's `userId` is null. */
export function useClubPlayers(clubId) {
  const query = combineQueries(
    useQuery(ACTIVE_MEMBERSHIPS_QUERY, { clubId }),
    useQuery(GUESTS_QUERY, { clubId }),
  );
  const [memberships, guests] = query.data ?? [];
  const data = useMemo(
    () => memberships && listClubPlayers(memberships, guests),
    [memberships, guests],
  );
  return { ...query, data };
}
