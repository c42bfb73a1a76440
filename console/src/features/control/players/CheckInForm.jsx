import { formatCount, formatDate, LIMITS } from '@feltnight/domain/common';
import { useServerTime } from '@feltnight/state';
import { Anchor, Button, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { Link } from 'react-router';
import { Banner, DialogActions } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { useControl } from '../hooks/controlContext.js';
import { useIsPending } from '../hooks/useIsPending.js';
import { PlayerChecklist } from './PlayerChecklist.jsx';

/** Warns of a start on another day than `startsAt`, which may mean the wrong tournament. */
function DateWarning({ tournament: { id, clubId, startsAt } }) {
  const nowMs = useServerTime();
  if (formatDate(startsAt) === formatDate(nowMs)) return null;
  return (
    <Banner tone="warning" mb="sm">
      This tournament is set for {formatDate(startsAt, 'weekdayDate', nowMs)}, and its results will
      carry that date. To change it,{' '}
      <Anchor
        component={Link}
        to={buildClubPath(clubId, 'tournaments', id, 'edit')}
        inherit
        c="inherit"
        underline="always"
      >
        edit the tournament
      </Anchor>{' '}
      first.
    </Banner>
  );
}

export function CheckInForm({ players, onCancel }) {
  const { tournament, isConnected, sendCommand } = useControl();
  const isPending = useIsPending('startTournament');
  // Holding the absent ids keeps a player who registers meanwhile checked.
  const absentIds = useSet();
  const checkedInPlayerIds = players
    .map(({ playerId }) => playerId)
    .filter((playerId) => !absentIds.has(playerId));
  const hasEnoughPlayers = checkedInPlayerIds.length >= LIMITS.minPlayerCount;

  return (
    <>
      <DateWarning tournament={tournament} />
      <Text size="sm" c="dimmed" mb="xs">
        Untick anyone who isn&apos;t here. You can add them later as a late entry.
      </Text>
      <PlayerChecklist
        players={players}
        checkedIds={checkedInPlayerIds}
        onChange={(playerId, isChecked) =>
          isChecked ? absentIds.delete(playerId) : absentIds.add(playerId)
        }
      />
      {!hasEnoughPlayers && (
        <Banner tone="warning" mt="xs">
          It takes two players to start.
        </Banner>
      )}
      <DialogActions onCancel={onCancel}>
        <Button
          disabled={!isConnected || !hasEnoughPlayers}
          loading={isPending}
          onClick={() => sendCommand({ type: 'startTournament', checkedInPlayerIds })}
        >
          Start with {formatCount(checkedInPlayerIds.length, 'player')}
        </Button>
      </DialogActions>
    </>
  );
}
