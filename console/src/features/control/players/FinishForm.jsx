import { formatOrdinal } from '@feltnight/domain/common';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { Button, Text, UnstyledButton } from '@mantine/core';
import { useState } from 'react';
import { Badge, DialogActions, PlayerLabel } from '../../../components/index.js';
import classes from '../../../components/Rows.module.css';
import { useControl } from '../hooks/controlContext.js';

/** Ranks the remaining players in the order in which they are picked, then finishes. */
export function FinishForm({ onCancel }) {
  const { registrations, isConnected, sendCommand } = useControl();
  const [pickedIds, setPickedIds] = useState([]);
  const players = listRemainingPlayers(registrations);
  const playerIds = players.map(({ playerId }) => playerId);
  // Another organiser may knock out a picked player while the dialog is open.
  const validPickedIds = pickedIds.filter((playerId) => playerIds.includes(playerId));
  const unpickedIds = playerIds.filter((playerId) => !pickedIds.includes(playerId));
  const isComplete = unpickedIds.length <= 1;
  const rankedPlayerIds = isComplete ? [...validPickedIds, ...unpickedIds] : validPickedIds;

  function togglePlayer(playerId) {
    const index = validPickedIds.indexOf(playerId);
    setPickedIds(index === -1 ? [...validPickedIds, playerId] : validPickedIds.slice(0, index));
  }

  return (
    <>
      <Text size="sm" c="dimmed">
        Pick those still playing in their finishing order, the winner first. Pick a name again to
        change it.
      </Text>
      <Text role="status" fw={700} my="xs">
        {isComplete
          ? 'Everyone has a position.'
          : `Who finishes ${formatOrdinal(rankedPlayerIds.length + 1)}?`}
      </Text>
      <ul className="plain-list">
        {players.map(({ playerId, displayName }) => {
          const position = rankedPlayerIds.indexOf(playerId) + 1;
          return (
            <li key={playerId} className={classes.row}>
              <UnstyledButton
                className={classes.rowButton}
                aria-pressed={position > 0}
                onClick={() => togglePlayer(playerId)}
              >
                <PlayerLabel displayName={displayName} flex={1} />
                {position > 0 && (
                  <Badge tone={position === 1 ? 'accent' : 'neutral'} size="lg" tt="none">
                    {formatOrdinal(position)}
                  </Badge>
                )}
              </UnstyledButton>
            </li>
          );
        })}
      </ul>
      <DialogActions onCancel={onCancel}>
        <Button
          disabled={!isConnected || !isComplete}
          onClick={() => sendCommand({ type: 'finishTournament', rankedPlayerIds })}
        >
          Finish tournament
        </Button>
      </DialogActions>
    </>
  );
}
