import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { describeLeagueSeason } from '@feltnight/domain/standings';
import { useFeaturedLeague, useQuery } from '@feltnight/state';
import { useNavigation, useRoute } from '@react-navigation/native';
import {
  Button,
  EmptyState,
  QueryState,
  ScopePicker,
  ScreenContent,
  ScreenToolbar,
} from '../../../components/index.js';
import { ChampionCelebration } from '../components/ChampionCelebration.js';
import { PointsRulesButton } from '../components/PointsRulesButton.js';
import { StandingsBoard } from '../components/StandingsBoard.js';

const TABLE_SKELETON_ROWS = [{ height: 210, columnCount: 3 }, 56, 56, 56, 56];

function buildLeagueOption(league) {
  return { value: league.id, label: league.name, description: describeLeagueSeason(league) };
}

function EmptyStandings({ clubId, league }) {
  const navigation = useNavigation();
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="podium-gold"
        title="Everything to play for"
        message={`The table starts when the first ${league?.name ?? 'club'} tournament ends.`}
      >
        <Button label="See what's coming up" onPress={() => navigation.navigate('Upcoming')} />
        <PointsRulesButton params={{ clubId, leagueId: league?.id }} />
      </EmptyState>
    </ScreenContent>
  );
}

function LeagueStandings({ clubId, leagues }) {
  const featuredLeague = useFeaturedLeague(clubId, leagues);
  const navigation = useNavigation();
  // Undefined until the user or a link chooses; null is the all-time table.
  const selectedLeagueId = useRoute().params?.leagueId;
  const league =
    selectedLeagueId === undefined
      ? featuredLeague
      : (leagues.find(({ id }) => id === selectedLeagueId) ?? null);
  const leagueId = league?.id ?? null;
  const query = useQuery(STANDINGS_QUERY, { clubId, leagueId });
  return (
    <>
      {leagues.length > 0 && (
        <ScreenToolbar>
          <ScopePicker
            title="Choose a league"
            allLabel="All-time"
            options={leagues.map(buildLeagueOption)}
            suggestedOption={buildLeagueOption(featuredLeague ?? leagues[0])}
            value={leagueId}
            onChange={(value) => navigation.setParams({ leagueId: value })}
          />
        </ScreenToolbar>
      )}
      <QueryState query={query} skeletonRows={TABLE_SKELETON_ROWS}>
        {(standings) =>
          standings?.rows.length > 0 ? (
            <StandingsBoard key={standings.id} standings={standings} league={league} />
          ) : (
            <EmptyStandings clubId={clubId} league={league} />
          )
        }
      </QueryState>
      <ChampionCelebration leagues={leagues} />
    </>
  );
}

export function StandingsScreen({ clubId }) {
  const query = useQuery(LEAGUES_QUERY, { clubId });
  return (
    <QueryState query={query} skeletonRows={[46, ...TABLE_SKELETON_ROWS]}>
      {(leagues) => <LeagueStandings clubId={clubId} leagues={leagues} />}
    </QueryState>
  );
}
