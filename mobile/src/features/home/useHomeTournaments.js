import {
  OPEN_TOURNAMENTS_QUERY,
  OWN_REGISTRATION_QUERY,
  OWN_REGISTRATIONS_QUERY,
  TOURNAMENT_QUERY,
} from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { groupBy } from '@feltnight/domain/common';
import {
  isActiveRegistration,
  selectUpcomingTournaments,
  splitScheduledTournaments,
} from '@feltnight/domain/registration';
import {
  combineQueries,
  useQueries,
  useQuery,
  useServerTime,
  useStoredDocuments,
  useUser,
} from '@feltnight/state';

const MAX_ROW_COUNT = 3;
// A scheduled registration does not hold its start time, so only the latest few are looked up.
const MAX_LOOKUP_COUNT = 2;

const listData = (queries) => queries.flatMap(({ data }) => data ?? []);

function removeDuplicates(tournaments) {
  return [...groupBy(tournaments, ({ id }) => id).values()].map(([tournament]) => tournament);
}

function useTournamentGroup(clubIds, params) {
  return useQueries(
    OPEN_TOURNAMENTS_QUERY,
    clubIds.map((clubId) => ({ clubId, ...params })),
  );
}

/** Returns tournaments that the user is registered for, when none of `shownTournaments` is one. */
function useLaterRegisteredTournaments(shownTournaments) {
  const userId = useUser().id;
  const shownQueries = useQueries(
    OWN_REGISTRATION_QUERY,
    shownTournaments.map(({ id, clubId }) => ({ clubId, tournamentId: id, userId })),
  );
  const needsLookup =
    shownTournaments.length === MAX_ROW_COUNT &&
    shownQueries.every(({ data }) => data !== undefined && !isActiveRegistration(data));
  const { data: registrations = [] } = useQuery(
    OWN_REGISTRATIONS_QUERY,
    needsLookup ? { userId, maxCount: MAX_LOOKUP_COUNT } : null,
  );
  const paramsList = registrations.map(({ tournamentId }) => ({ tournamentId }));
  return listData(useQueries(TOURNAMENT_QUERY, paramsList));
}

/**
 * Returns the `liveTournaments` and the next `upcomingTournaments` of `clubIds`, with the `error`,
 * `isLoading` and `retry` of their queries. It reads only about as many as Home shows.
 */
export function useHomeTournaments(clubIds) {
  const nowMs = useServerTime();
  const liveQueries = useTournamentGroup(clubIds, { group: 'live' });
  const upcomingQueries = useTournamentGroup(clubIds, {
    group: 'upcoming',
    maxCount: MAX_ROW_COUNT,
  });
  const { upcoming } = splitScheduledTournaments(listData(upcomingQueries), nowMs);
  const query = combineQueries(...liveQueries, ...upcomingQueries);
  const hasRoom = query.data !== undefined && upcoming.length < MAX_ROW_COUNT;
  const overdueQueries = useTournamentGroup(hasRoom ? clubIds : [], {
    group: 'overdue',
    maxCount: MAX_ROW_COUNT,
  });
  const registeredTournaments = useLaterRegisteredTournaments(upcoming.slice(0, MAX_ROW_COUNT));

  // A club whose groups have never loaded may still have its whole list stored.
  const unloadedClubIds = clubIds.filter((_, index) => !upcomingQueries[index].data);
  const storedTournaments = useStoredDocuments([OPEN_TOURNAMENTS_QUERY], unloadedClubIds);
  const tournaments = removeDuplicates([
    ...listData([...liveQueries, ...upcomingQueries, ...overdueQueries]),
    ...registeredTournaments,
    ...storedTournaments,
  ]);

  return {
    ...query,
    error: storedTournaments.length > 0 ? null : query.error,
    liveTournaments: tournaments.filter(isInProgress),
    upcomingTournaments: selectUpcomingTournaments(tournaments, {
      registeredTournamentIds: registeredTournaments.map(({ id }) => id),
      maxCount: MAX_ROW_COUNT,
      nowMs,
    }),
  };
}
