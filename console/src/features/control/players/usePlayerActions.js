import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { useCallbackRef } from '@mantine/hooks';
import { requestConfirmation } from '../../../components/index.js';
import { buildUndoCommand } from '../../commands/events/listUndoableEvents.js';
import { useControl } from '../hooks/controlContext.js';

/** Returns the commands on one player. `addRebuy` is null when the tournament has no rebuys. */
export function usePlayerActions() {
  const { tournament, registrations, undoableEvents, sendCommand } = useControl();

  // Returns the only player left once `playerId` is gone, or null.
  function findWinnerWithout(playerId) {
    const others = listRemainingPlayers(registrations).filter(
      (player) => player.playerId !== playerId,
    );
    return others.length === 1 ? others[0] : null;
  }

  // The two actions of a row keep their identity, so that an unchanged row does not render.
  const recordKnockout = useCallbackRef(async ({ playerId, displayName, buyIns }) => {
    const winner = findWinnerWithout(playerId);
    if (winner) {
      const isConfirmed = await requestConfirmation({
        title: `${winner.displayName} wins?`,
        message: `Knocking out ${displayName} finishes the tournament and shows everyone the results.`,
        confirmLabel: 'Knock out and finish',
      });
      if (!isConfirmed) return;
    }
    sendCommand({
      type: 'recordKnockout',
      playerId,
      expectedBuyInCount: buyIns,
      confirmedWinnerId: winner?.playerId ?? null,
    });
  });

  const addRebuy = useCallbackRef(({ playerId, buyIns }) => {
    sendCommand({ type: 'addRebuy', playerId, expectedBuyInCount: buyIns });
  });

  // The original event is marked as undone when it is recent enough to be loaded.
  function sendUndoCommand(command) {
    const event = undoableEvents.find(
      ({ undoCommand }) =>
        undoCommand.type === command.type && undoCommand.playerId === command.playerId,
    );
    sendCommand(event ? buildUndoCommand(event) : command);
  }

  function undoKnockout({ playerId }) {
    sendUndoCommand({ type: 'undoKnockout', playerId });
  }

  function undoRebuy({ playerId, buyIns }) {
    sendUndoCommand({ type: 'undoRebuy', playerId, expectedBuyInCount: buyIns });
  }

  async function removeEntrant({ playerId, displayName }) {
    const isConfirmed = await requestConfirmation({
      title: `${displayName} didn't play?`,
      message: `${displayName} gets no position or points, and their chips and buy-ins leave the totals.`,
      confirmLabel: `Remove ${displayName}`,
      isDestructive: true,
    });
    if (isConfirmed) sendCommand({ type: 'removeEntrant', playerId });
  }

  return {
    recordKnockout,
    addRebuy: tournament.rebuyStack > 0 ? addRebuy : null,
    undoKnockout,
    undoRebuy,
    removeEntrant,
  };
}
