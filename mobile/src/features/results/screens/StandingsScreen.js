import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { describeLeagueSeason } from '@feltnight/domain/standings';
import { useFeaturedLeague, useQuery } from '@feltnight/state';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  Fill,
  IconButton,
  QueryState,
  Row,
  ScopePicker,
  ScreenContent,
  ScreenToolbar,
} from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { ChampionCelebration } from '../components/ChampionCelebration.js';
import { PointsRulesButton } from '../components/PointsRulesButton.js';
import { StandingsView } from '../season/StandingsView.js';
import { ViewTabs } from '../season/ViewTabs.js';
import { StandingsShareSheet } from '../sharing/ShareSheet.js';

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

function ShareButton(props) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant"
        label="Share standings"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <StandingsShareSheet {...props} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

function LeagueStandings({ clubId, leagues }) {
  const featuredLeague = useFeaturedLeague(clubId, leagues);
  const navigation = useNavigation();
  // Undefined until the user or a link chooses; null is the all-time table.
  const { leagueId: selectedLeagueId, view = 'table' } = useRoute().params ?? {};
  const league =
    selectedLeagueId === undefined
      ? featuredLeague
      : (leagues.find(({ id }) => id === selectedLeagueId) ?? null);
  const leagueId = league?.id ?? null;
  const query = useQuery(STANDINGS_QUERY, { clubId, leagueId });
  const hasRows = query.data?.rows.length > 0;
  const selectView = (value) => navigation.setParams({ view: value });
  return (
    <>
      <ScreenToolbar>
        {leagues.length > 0 && (
          <ScopePicker
            title="Choose a league"
            allLabel="All-time"
            options={leagues.map(buildLeagueOption)}
            suggestedOption={buildLeagueOption(featuredLeague ?? leagues[0])}
            value={leagueId}
            onChange={(value) => navigation.setParams({ leagueId: value })}
          />
        )}
        {hasRows && (
          <Row style={leagues.length > 0 && styles.views}>
            <Fill>
              <ViewTabs value={view} onChange={selectView} />
            </Fill>
            <ShareButton standings={query.data} league={league} />
          </Row>
        )}
      </ScreenToolbar>
      <QueryState query={query} skeletonRows={TABLE_SKELETON_ROWS}>
        {(standings) =>
          hasRows ? (
            <StandingsView
              key={standings.id}
              viewName={view}
              onChangeView={selectView}
              standings={standings}
              league={league}
            />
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

const styles = StyleSheet.create({ views: { marginTop: spacing.sm } });
