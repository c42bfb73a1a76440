import { formatNumber } from '@feltnight/domain/common';
import { hasRounds } from '@feltnight/domain/season';
import {
  describeChampions,
  describeQualifiers,
  describeStandingsBasis,
  listChampions,
} from '@feltnight/domain/standings';
import { useLeaguePhase } from '@feltnight/state';
import { Button, Grid, Modal, SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { Panel, StatTile } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { PointsRulesPanel } from '../../points/PointsRulesPanel.jsx';
import { RoundGrid } from '../season/RoundGrid.jsx';
import { RaceChart } from '../season/RaceChart.jsx';
import { ChampionCard } from './ChampionCard.jsx';
import { PlayerResults } from './PlayerResults.jsx';
import { PodiumPanel } from './PodiumPanel.jsx';
import { StandingsTable } from './StandingsTable.jsx';

const VIEW_OPTIONS = [
  { value: 'table', label: 'Table' },
  { value: 'race', label: 'Race' },
  { value: 'nights', label: 'Nights' },
];

function StandingsBody({ view, standings, league, onSelect }) {
  if (view === 'table') {
    const qualifierLabel = league?.qualifierCount && describeQualifiers(league);
    return (
      <StandingsTable rows={standings.rows} qualifierLabel={qualifierLabel} onSelect={onSelect} />
    );
  }
  if (!hasRounds(standings)) {
    return (
      <Text c="dimmed" ta="center" py="xl">
        Every night so far appears here with the club&apos;s next result.
      </Text>
    );
  }
  if (view === 'race') return <RaceChart standings={standings} />;
  return <RoundGrid standings={standings} league={league} onSelect={onSelect} />;
}

function ChampionBanner({ league, rows }) {
  const champions = useLeaguePhase(league) === 'ended' ? listChampions(rows) : [];
  if (champions.length === 0) return null;
  return (
    <ChampionCard champions={champions} headline={describeChampions(champions, league)} mb="md" />
  );
}

/** A standings document with at least one row. `league` is null for the all-time table. */
export function StandingsView({ standings, league, viewName, onChangeView }) {
  const view = VIEW_OPTIONS.some(({ value }) => value === viewName) ? viewName : 'table';
  const { clubId, rows, tournamentCount, lastTournamentId } = standings;
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const selectedRow = rows.find(({ playerId }) => playerId === selectedPlayerId);
  const hint = league?.countedResultCount
    ? 'Select a player to see which were dropped.'
    : 'Select a player to see their results.';
  return (
    <>
      {league && <ChampionBanner league={league} rows={rows} />}
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Panel
            title={league?.name ?? 'All-time'}
            description={`${describeStandingsBasis(standings, league)}. ${view === 'race' ? 'Rank after each night.' : hint}`}
            actions={
              <SegmentedControl
                aria-label="View"
                value={view}
                onChange={onChangeView}
                data={VIEW_OPTIONS}
              />
            }
          >
            <StandingsBody
              view={view}
              standings={standings}
              league={league}
              onSelect={setSelectedPlayerId}
            />
          </Panel>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <Stack>
            <PodiumPanel entries={rows} />
            <SimpleGrid cols={2}>
              <StatTile label="Players" value={formatNumber(rows.length)} />
              <StatTile label="Tournaments" value={formatNumber(tournamentCount)} />
            </SimpleGrid>
            <Button
              component={Link}
              to={buildClubPath(clubId, 'tournaments', lastTournamentId, 'results')}
              variant="default"
            >
              See the latest results
            </Button>
            <PointsRulesPanel league={league} />
          </Stack>
        </Grid.Col>
      </Grid>
      <Modal
        opened={Boolean(selectedRow)}
        onClose={() => setSelectedPlayerId(null)}
        title={selectedRow?.displayName}
        size="lg"
      >
        {selectedRow && <PlayerResults league={league} row={selectedRow} />}
      </Modal>
    </>
  );
}
