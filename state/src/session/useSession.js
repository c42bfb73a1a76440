import { OWN_MEMBERSHIPS_QUERY, PROFILE_QUERY } from '@feltnight/api/queries';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useQuery } from '../queries/useQuery.js';
import { selectUser } from './sessionSlice.js';

/** Returns `{ id, email, isEmailVerified }`, or null when signed out. */
export function useUser() {
  return useSelector(selectUser);
}

/** Returns the query of `users/{userId}`. Its `data` is null until a display name is chosen. */
export function useProfile() {
  const user = useUser();
  return useQuery(PROFILE_QUERY, user && { userId: user.id });
}

/** Returns the query of the user's memberships, plus the active and pending ones by name. */
export function useMemberships() {
  const user = useUser();
  const query = useQuery(OWN_MEMBERSHIPS_QUERY, user && { userId: user.id });
  return useMemo(() => {
    const filterByStatus = (status) =>
      (query.data ?? [])
        .filter((membership) => membership.status === status)
        .sort((first, second) => first.clubName.localeCompare(second.clubName));
    return {
      ...query,
      activeMemberships: filterByStatus('active'),
      pendingMemberships: filterByStatus('pending'),
    };
  }, [query]);
}

/** Returns the user's active membership of `clubId`, or undefined. */
export function useActiveMembership(clubId) {
  return useMemberships().activeMemberships.find((membership) => membership.clubId === clubId);
}
