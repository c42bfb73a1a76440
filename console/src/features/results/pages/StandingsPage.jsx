import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { describeLeagueSeason } from '@feltnight/domain/standings';
import { combineQueries, useFeaturedLeague, useQuery } from '@feltnight/state';
import { Button, NativeSelect } from '@mantine/core';
import { mdiPodiumGold } from '@mdi/js';
import { Link, useSearchParams } from 'react-router';
import {
  EmptyState,
  listLeagueOptions,
  PageHeader,
  QueryState,
} from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { ALL_TIME_PARAM } from '../buildStandingsPath.js';
import { StandingsView } from '../components/StandingsView.jsx';
import { ShareStandingsButton } from '../sharing/ShareButtons.jsx';

function EmptyStandings({ clubId, league }) {
  return (
    <EmptyState
      icon={mdiPodiumGold}
      title="Everything to play for"
      message={`The table starts when the first ${league?.name ?? 'club'} tournament ends.`}
    >
      <Button component={Link} to={buildClubPath(clubId, 'tournaments', 'new')}>
        Plan a tournament
      </Button>
      <Button component={Link} to={buildClubPath(clubId, 'import')} variant="default">
        Import past results
      </Button>
    </EmptyState>
  );
}

export function StandingsPage() {
  const clubId = useClub().id;
  const [searchParams, setSearchParams] = useSearchParams();
  const leaguesQuery = useQuery(LEAGUES_QUERY, { clubId });
  const leagues = leaguesQuery.data;
  const requestedLeagueId = searchParams.get('league');
  const featuredLeague = useFeaturedLeague(clubId, leagues);
  const league = requestedLeagueId
    ? (leagues?.find(({ id }) => id === requestedLeagueId) ?? null)
    : featuredLeague;
  const isTableKnown = requestedLeagueId === ALL_TIME_PARAM || leagues !== undefined;
  const standingsQuery = useQuery(
    STANDINGS_QUERY,
    isTableKnown ? { clubId, leagueId: league?.id ?? null } : null,
  );

  function updateParams(changes) {
    setSearchParams({ ...Object.fromEntries(searchParams), ...changes }, { replace: true });
  }

  function selectLeague({ target: { value } }) {
    updateParams({ league: value || ALL_TIME_PARAM });
  }

  return (
    <>
      <PageHeader
        title="Standings"
        description={league ? describeLeagueSeason(league) : 'Every tournament the club has played'}
      >
        {leagues?.length > 0 && (
          <NativeSelect
            aria-label="League"
            w={260}
            value={league?.id ?? ''}
            onChange={selectLeague}
            data={listLeagueOptions(leagues, 'All-time')}
          />
        )}
        {standingsQuery.data?.rows.length > 0 && (
          <ShareStandingsButton standings={standingsQuery.data} league={league} />
        )}
      </PageHeader>
      <QueryState
        query={combineQueries(leaguesQuery, standingsQuery)}
        skeletonHeights={[72, 52, 52, 52, 52, 52, 52]}
      >
        {([, standings]) =>
          standings?.rows.length > 0 ? (
            <StandingsView
              key={standings.id}
              standings={standings}
              league={league}
              viewName={searchParams.get('view')}
              onChangeView={(view) => updateParams({ view })}
            />
          ) : (
            <EmptyStandings clubId={clubId} league={league} />
          )
        }
      </QueryState>
    </>
  );
}
