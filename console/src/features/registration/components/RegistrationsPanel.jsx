import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { formatNumber, sortByDisplayName } from '@feltnight/domain/common';
import {
  countFreeSeats,
  describeFreeSeats,
  formatRegisteredCount,
  listDeclinedMembers,
  listSilentMembers,
} from '@feltnight/domain/registration';
import { filterByStatus } from '@feltnight/domain/tournament';
import { useQuery } from '@feltnight/state';
import { Progress, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { Badge, Banner, Panel, QueryState } from '../../../components/index.js';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import { AddPlayerControls } from './AddPlayerControls.jsx';
import { MemberList, ReminderControls } from './MemberAnswers.jsx';
import { RosterList } from './RosterList.jsx';

const MEMBER_LISTS = {
  out: { label: 'Members who are out', emptyMessage: "Nobody has said that they can't make it." },
  silent: { label: 'Silent members', emptyMessage: 'Every member has answered.' },
};

function SeatedPlayers({ tournament, registrations, players }) {
  const { capacity, waitingList } = tournament;
  return (
    <>
      <Progress aria-label="Seats taken" value={(players.length / capacity) * 100} size={6} />
      {countFreeSeats(tournament, players) > 0 ? (
        <AddPlayerControls tournament={tournament} registrations={registrations} />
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

function ScheduledRoster(props) {
  const { tournament, registrations, players } = props;
  const [answer, setAnswer] = useState('in');
  const playersQuery = useClubPlayers(tournament.clubId);
  const members = (playersQuery.data ?? []).filter(({ userId }) => userId);
  const declinedMembers = listDeclinedMembers({ tournament, registrations }, members);
  const silentMembers = listSilentMembers({ tournament, registrations }, members);
  const formatLabel = (label, { length }) =>
    playersQuery.data ? `${label} (${formatNumber(length)})` : label;
  return (
    <>
      <SegmentedControl
        aria-label="Who is coming"
        value={answer}
        onChange={setAnswer}
        data={[
          { value: 'in', label: formatLabel('In', players) },
          { value: 'out', label: formatLabel('Out', declinedMembers) },
          { value: 'silent', label: formatLabel('Silent', silentMembers) },
        ]}
      />
      {answer === 'in' && <SeatedPlayers {...props} />}
      {answer === 'silent' && (
        <ReminderControls tournament={tournament} silentCount={silentMembers.length} />
      )}
      {answer !== 'in' && (
        <QueryState key={answer} query={playersQuery} skeletonHeights={[54, 54]}>
          {() => (
            <MemberList
              {...MEMBER_LISTS[answer]}
              members={answer === 'out' ? declinedMembers : silentMembers}
            />
          )}
        </QueryState>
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
            <Roster tournament={tournament} registrations={query.data} players={players} />
          </Stack>
        )}
      </QueryState>
    </Panel>
  );
}
