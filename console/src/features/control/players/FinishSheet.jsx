import { formatOrdinal } from '@feltnight/domain/common';
import {
  appendToOrder,
  convertOrderToRanking,
  mapOrderPositions,
  removeFromOrder,
  toggleTie,
} from '@feltnight/domain/resultForms';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { Button, Group, Text, UnstyledButton } from '@mantine/core';
import { useState } from 'react';
import { Badge, DialogActions, PlayerLabel } from '../../../components/index.js';
import classes from '../../../components/Rows.module.css';
import { TieButton } from '../../results/entry/TieButton.jsx';
import { Sheet } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useIsPending } from '../hooks/useIsPending.js';

const hasPlayer = (players, { playerId }) => players.some((other) => other.playerId === playerId);

/** Returns `pickedOrder` without those no longer among `players`, and with a last unpicked one. */
function completeOrder(pickedOrder, players) {
  const order = pickedOrder
    .filter((player) => !hasPlayer(players, player))
    .reduce((current, { playerId }) => removeFromOrder(current, playerId), pickedOrder);
  const unpickedPlayers = players.filter((player) => !hasPlayer(order, player));
  return unpickedPlayers.length === 1 ? appendToOrder(order, unpickedPlayers[0]) : order;
}

/** Ranks the remaining players in the order in which they are picked, then finishes. */
export function FinishSheet({ onClose }) {
  const { registrations, isConnected, sendCommand } = useControl();
  const isPending = useIsPending('finishTournament');
  const [pickedOrder, setPickedOrder] = useState([]);
  const players = listRemainingPlayers(registrations);
  const order = completeOrder(pickedOrder, players);
  const positionsByPlayerId = mapOrderPositions(order);
  const isComplete = order.length === players.length;

  function renderPlayer(player) {
    const { playerId, displayName } = player;
    const index = order.findIndex((other) => other.playerId === playerId);
    const position = positionsByPlayerId.get(playerId);
    return (
      <li key={playerId} className={classes.row}>
        <UnstyledButton
          className={classes.rowButton}
          aria-pressed={index >= 0}
          onClick={() =>
            setPickedOrder(index >= 0 ? order.slice(0, index) : appendToOrder(order, player))
          }
        >
          <PlayerLabel displayName={displayName} flex={1} />
          {position && (
            <Badge tone={position === 1 ? 'accent' : 'neutral'} size="lg" tt="none">
              {formatOrdinal(position)}
            </Badge>
          )}
        </UnstyledButton>
        <TieButton
          player={order[index]}
          previousPlayer={order[index - 1]}
          onToggle={() => setPickedOrder(toggleTie(order, playerId))}
        />
      </li>
    );
  }

  return (
    <Sheet title="Finish the tournament" hasChanges={pickedOrder.length > 0} onClose={onClose}>
      <Text size="sm" c="dimmed">
        Pick those still playing in their finishing order, the winner first. Pick a name again to
        change it.
      </Text>
      <Group justify="space-between" gap="xs" my="xs">
        <Text role="status" fw={700}>
          {isComplete
            ? 'Everyone has a position.'
            : `Who finishes ${formatOrdinal(order.length + 1)}?`}
        </Text>
        {players.length > 1 && (
          <Button
            variant="light"
            px="sm"
            onClick={() =>
              setPickedOrder(players.map((player, index) => ({ ...player, isTied: index > 0 })))
            }
          >
            All share 1st
          </Button>
        )}
      </Group>
      <ul className="plain-list">{players.map(renderPlayer)}</ul>
      <DialogActions onCancel={onClose}>
        <Button
          disabled={!isConnected || !isComplete}
          loading={isPending}
          onClick={() => sendCommand({ type: 'finishTournament', ...convertOrderToRanking(order) })}
        >
          Finish tournament
        </Button>
      </DialogActions>
    </Sheet>
  );
}
