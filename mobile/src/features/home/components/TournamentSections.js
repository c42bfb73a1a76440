import { ErrorBanner, ListCard, SectionTitle, Skeleton } from '../../../components/index.js';
import { LiveCard } from '../../clock/components/LiveCard.js';
import { NothingScheduledCard } from '../../tournaments/components/NothingScheduledCard.js';
import { TournamentRow } from '../../tournaments/components/TournamentRow.js';
import { useHomeTournaments } from '../useHomeTournaments.js';
import { LastResult } from './LastResult.js';

/** The running, the last and the next tournaments of all `memberships`. A failing club hides no other. */
export function TournamentSections({ memberships }) {
  const { liveTournaments, upcomingTournaments, error, isLoading, retry } = useHomeTournaments(
    memberships.map(({ clubId }) => clubId),
  );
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
          {upcomingTournaments.map((tournament, index) => (
            <TournamentRow
              key={tournament.id}
              tournament={tournament}
              isNext={index === 0}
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
