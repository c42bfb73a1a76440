import { OPEN_TOURNAMENTS_QUERY, OWN_REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { selectUpcomingTournaments } from '@feltnight/domain/registration';
import { combineQueries, useQueries, useQuery, useUser } from '@feltnight/state';
import { ErrorBanner, ListCard, SectionTitle, Skeleton } from '../../../components/index.js';
import { LiveCard } from '../../clock/components/LiveCard.js';
import { NothingScheduledCard } from '../../tournaments/components/NothingScheduledCard.js';
import { TournamentRow } from '../../tournaments/components/TournamentRow.js';
import { LastResult } from './LastResult.js';

const MAX_UPCOMING_COUNT = 3;

/** The running, the last and the next tournaments of all `memberships`. A failing club hides no other. */
export function TournamentSections({ memberships }) {
  const user = useUser();
  const queries = useQueries(
    OPEN_TOURNAMENTS_QUERY,
    memberships.map(({ clubId }) => ({ clubId })),
  );
  const ownRegistrations = useQuery(OWN_REGISTRATIONS_QUERY, { userId: user.id }).data ?? [];
  const { error, isLoading, retry } = combineQueries(...queries);
  const tournaments = queries.flatMap(({ data }) => data ?? []);
  const upcomingTournaments = selectUpcomingTournaments(tournaments, {
    registeredTournamentIds: ownRegistrations.map(({ tournamentId }) => tournamentId),
    maxCount: MAX_UPCOMING_COUNT,
  });
  const liveTournaments = tournaments.filter(isInProgress);
  const isEmpty = upcomingTournaments.length === 0;
  const findClubName = ({ clubId }) =>
    memberships.find((membership) => membership.clubId === clubId)?.clubName;

  return (
    <>
      {liveTournaments.map((tournament) => (
        <LiveCard key={tournament.id} tournament={tournament} />
      ))}
      <LastResult memberships={memberships} liveTournaments={liveTournaments} />
      <SectionTitle icon="calendar-check" title="Coming up" />
      {!isEmpty && (
        <ListCard>
          {upcomingTournaments.map((tournament) => (
            <TournamentRow
              key={tournament.id}
              tournament={tournament}
              clubName={memberships.length > 1 ? findClubName(tournament) : null}
            />
          ))}
        </ListCard>
      )}
      {isEmpty && isLoading && <Skeleton rows={[162]} />}
      {isEmpty && !isLoading && !error && <NothingScheduledCard />}
      <ErrorBanner error={error} onRetry={retry} />
    </>
  );
}
