import { OWN_REGISTRATION_QUERY, REGISTERED_COUNT_QUERY } from '@feltnight/api/queries';
import { summarizeRoster } from '@feltnight/domain/registration';
import { useQuery, useUser } from '@feltnight/state';

/**
 * Returns the `{ ownRegistration, registeredCount, isLoading }` of a scheduled tournament. Without
 * its `registrations`, this reads three documents however many players there are.
 */
export function useRosterSummary({ id: tournamentId, clubId }, registrations) {
  const userId = useUser().id;
  const params = registrations ? null : { clubId, tournamentId };
  const ownQuery = useQuery(OWN_REGISTRATION_QUERY, params && { ...params, userId });
  const countQuery = useQuery(REGISTERED_COUNT_QUERY, params);
  if (registrations) return { ...summarizeRoster(registrations, userId), isLoading: false };
  return {
    ownRegistration: ownQuery.data,
    registeredCount: countQuery.data?.count,
    isLoading: ownQuery.isLoading,
  };
}
