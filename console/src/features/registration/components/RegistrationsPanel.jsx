import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { sortByDisplayName } from '@feltnight/domain/common';
import {
  countFreeSeats,
  describeFreeSeats,
  formatRegisteredCount,
} from '@feltnight/domain/registration';
import { filterByStatus } from '@feltnight/domain/tournament';
import { useQuery } from '@feltnight/state';
import { Progress, Stack, Text, Title } from '@mantine/core';
import { Badge, Banner, Panel, QueryState } from '../../../components/index.js';
import { AddPlayerControls } from './AddPlayerControls.jsx';
import { RosterList } from './RosterList.jsx';

function ScheduledRoster({ tournament, players }) {
  const { capacity, waitingList } = tournament;
  return (
    <>
      <Progress aria-label="Seats taken" value={(players.length / capacity) * 100} size={6} />
      {countFreeSeats(tournament, players) > 0 ? (
        <AddPlayerControls tournament={tournament} registeredPlayers={players} />
      ) : (
        <Banner tone="warning">
          Tournament full. To add a player, raise the capacity or withdraw someone.
        </Banner>
      )}
      <PlayerList tournament={tournament} players={players} />
      {waitingList.length > 0 && (
        <>
          <div>
            <Title order={3}>Waiting list</Title>
            <Text size="sm" c="dimmed">
              A freed or added seat goes to the first in line.
            </Text>
          </div>
          <RosterList tournament={tournament} players={waitingList} isWaiting />
        </>
      )}
    </>
  );
}

function PlayerList({ tournament, players }) {
  if (players.length > 0) return <RosterList tournament={tournament} players={players} />;
  return (
    <Text c="dimmed" ta="center" py="lg">
      {tournament.state === 'scheduled'
        ? 'Nobody has registered yet. Members register with one tap in the app.'
        : 'Nobody registered.'}
    </Text>
  );
}

/** Lists the players of `tournament`. It can change them only while the state is `scheduled`. */
export function RegistrationsPanel({ tournament }) {
  const query = useQuery(REGISTRATIONS_QUERY, {
    clubId: tournament.clubId,
    tournamentId: tournament.id,
  });
  const players = sortByDisplayName(
    filterByStatus(query.data ?? [], 'registered', 'playing', 'eliminated'),
  );
  const isScheduled = tournament.state === 'scheduled';
  const hasCount = isScheduled && query.data !== undefined;
  const Roster = isScheduled ? ScheduledRoster : PlayerList;
  return (
    <Panel
      title={isInProgress(tournament) ? 'Entrants' : 'Registrations'}
      description={hasCount && `${formatRegisteredCount(tournament, players)} registered`}
      actions={
        hasCount && (
          <Badge tone={countFreeSeats(tournament, players) > 0 ? 'success' : 'warning'}>
            {describeFreeSeats(tournament, players)}
          </Badge>
        )
      }
    >
      <QueryState query={query} skeletonHeights={[42, 54, 54]}>
        {() => (
          <Stack gap="sm">
            <Roster tournament={tournament} players={players} />
          </Stack>
        )}
      </QueryState>
    </Panel>
  );
}
