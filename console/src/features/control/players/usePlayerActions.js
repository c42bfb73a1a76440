import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { useCallbackRef } from '@mantine/hooks';
import { requestConfirmation } from '../../../components/index.js';
import { buildUndoCommand } from '../../commands/events/listUndoableEvents.js';
import { useControl } from '../hooks/controlContext.js';
import { useLimitedCommand } from '../hooks/useLimitedCommand.js';

function buildCommand(type, { playerId, buyIns }, fields) {
  return { type, playerId, expectedBuyInCount: buyIns, ...fields };
}

/** Returns the commands on one player, each called with the player's registration. */
export function usePlayerActions() {
  const { registrations, undoableEvents, sendCommand } = useControl();
  const sendLimitedCommand = useLimitedCommand();

  // The two actions of a row keep their identity, so that an unchanged row does not render.
  const recordKnockout = useCallbackRef(async (player, fields) => {
    const command = buildCommand('recordKnockout', player, fields);
    const others = listRemainingPlayers(registrations).filter(
      ({ playerId }) => playerId !== player.playerId,
    );
    if (others.length !== 1) {
      sendCommand(command);
      return;
    }
    const [winner] = others;
    const isConfirmed = await requestConfirmation({
      title: `${winner.displayName} wins?`,
      message: `Knocking out ${player.displayName} finishes the tournament and shows everyone the results.`,
      confirmLabel: 'Knock out and finish',
    });
    if (isConfirmed) sendCommand({ ...command, confirmedWinnerId: winner.playerId });
  });

  const addRebuy = useCallbackRef((player) => sendLimitedCommand(buildCommand('addRebuy', player)));

  // The original event is marked as undone when it is recent enough to be loaded.
  function sendUndoCommand(command) {
    const event = undoableEvents.find(
      ({ undoCommand }) =>
        undoCommand.type === command.type &&
        undoCommand.playerId === command.playerId &&
        undoCommand.expectedBuyInCount === command.expectedBuyInCount,
    );
    sendCommand(event ? buildUndoCommand(event) : command);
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
    addRebuy,
    removeEntrant,
    recordKnockoutAndRebuy: (player, fields) =>
      sendLimitedCommand(buildCommand('recordKnockoutAndRebuy', player, fields)),
    correctKnockout: ({ playerId }, fields) =>
      sendCommand({ type: 'correctKnockout', playerId, ...fields }),
    undoKnockout: (player) => sendUndoCommand(buildCommand('undoKnockout', player)),
    undoRebuy: (player) => sendUndoCommand(buildCommand('undoRebuy', player)),
  };
}
