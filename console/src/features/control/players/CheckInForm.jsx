import { formatCount, formatDate, LIMITS, sortByDisplayName } from '@feltnight/domain/common';
import { useServerTime } from '@feltnight/state';
import { Anchor, Button, Checkbox, SimpleGrid, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { Link } from 'react-router';
import { Banner, DialogActions } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { useControl } from '../hooks/controlContext.js';

/** Warns of a start on another day than `startsAt`, which may mean the wrong tournament. */
function DateWarning({ tournament: { id, clubId, startsAt } }) {
  const nowMs = useServerTime();
  if (formatDate(startsAt) === formatDate(nowMs)) return null;
  return (
    <Banner tone="warning" mb="sm">
      This tournament is set for {formatDate(startsAt, 'weekdayDate')}, and its results will carry
      that date. To change it,{' '}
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
  const { pointsSystem } = useClub();
  // Holding the absent ids keeps a player who registers meanwhile ticked.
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
      <SimpleGrid cols={2} spacing="xs" verticalSpacing={0}>
        {sortByDisplayName(players).map(({ playerId, displayName }) => (
          <Checkbox
            key={playerId}
            label={displayName}
            checked={!absentIds.has(playerId)}
            onChange={(event) =>
              event.currentTarget.checked ? absentIds.delete(playerId) : absentIds.add(playerId)
            }
            styles={{
              body: { alignItems: 'center' },
              labelWrapper: { flex: 1 },
              label: { paddingBlock: 10, fontWeight: 600, overflowWrap: 'anywhere' },
            }}
          />
        ))}
      </SimpleGrid>
      {!hasEnoughPlayers && (
        <Banner tone="warning" mt="xs">
          It takes two players to start.
        </Banner>
      )}
      <DialogActions onCancel={onCancel}>
        <Button
          disabled={!isConnected || !hasEnoughPlayers}
          onClick={() => sendCommand({ type: 'startTournament', checkedInPlayerIds, pointsSystem })}
        >
          Start with {formatCount(checkedInPlayerIds.length, 'player')}
        </Button>
      </DialogActions>
    </>
  );
}
