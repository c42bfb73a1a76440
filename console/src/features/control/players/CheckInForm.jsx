import { formatCount, LIMITS, sortByDisplayName } from '@feltnight/domain';
import { Button, Checkbox, SimpleGrid, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { Banner, DialogActions } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { useControl } from '../hooks/controlContext.js';

export function CheckInForm({ players, onCancel }) {
  const { isConnected, sendCommand } = useControl();
  const { pointsSystem } = useClub();
  // Holding the absent ids keeps a player who registers meanwhile ticked.
  const absentIds = useSet();
  const checkedInPlayerIds = players
    .map(({ playerId }) => playerId)
    .filter((playerId) => !absentIds.has(playerId));
  const hasEnoughPlayers = checkedInPlayerIds.length >= LIMITS.minPlayerCount;

  return (
    <>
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
