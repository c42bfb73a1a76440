import { isInProgress } from '@feltnight/domain/clock';
import { formatCount } from '@feltnight/domain/common';
import {
  fitsFinalTable,
  listSeatablePlayers,
  listTables,
  suggestSeatMoves,
} from '@feltnight/domain/seating';
import { Group, Text } from '@mantine/core';
import { mdiCheckCircle, mdiShuffleVariant } from '@mdi/js';
import { useState } from 'react';
import { Icon, Panel, requestConfirmation } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useIsPending } from '../hooks/useIsPending.js';
import { SeatingChart } from './SeatingChart.jsx';

function BalancedLabel() {
  return (
    <Group gap={4}>
      <Icon path={mdiCheckCircle} size={16} color="success" />
      <Text size="sm" fw={700} c={getColor('success')}>
        Balanced
      </Text>
    </Group>
  );
}

export function SeatingPanel() {
  const { tournament, registrations, isConnected, sendCommand } = useControl();
  const isDrawPending = useIsPending('drawSeats');
  const [selectedPlayerId, setSelectedPlayerId] = useState(null);
  const players = listSeatablePlayers(registrations);
  const selectedPlayer = players.find(({ playerId }) => playerId === selectedPlayerId);
  const hasStarted = isInProgress(tournament);
  const isFinalTable = hasStarted && fitsFinalTable(tournament, registrations);
  const isBalanced =
    hasStarted &&
    listTables(tournament, registrations).length > 1 &&
    !suggestSeatMoves(tournament, registrations);

  async function drawSeats() {
    const isConfirmed =
      !hasStarted ||
      (await requestConfirmation({
        title: isFinalTable ? 'Redraw the final table?' : 'Draw all seats again?',
        message: `All ${formatCount(players.length, 'player')} get a new seat at random.`,
        confirmLabel: 'Draw seats',
      }));
    if (isConfirmed) sendCommand({ type: 'drawSeats' });
  }

  return (
    <Panel
      title="Seating"
      description={
        <span aria-live="polite">
          {selectedPlayer
            ? `Now pick a seat for ${selectedPlayer.displayName}`
            : 'Drag a player, or tap them and then a seat'}
        </span>
      }
      actions={
        <>
          {isBalanced && <BalancedLabel />}
          <SingleClickButton
            variant="default"
            leftSection={<Icon path={mdiShuffleVariant} />}
            disabled={!isConnected || players.length === 0}
            loading={isDrawPending}
            onClick={drawSeats}
          >
            {isFinalTable ? 'Redraw final table' : 'Auto-seat'}
          </SingleClickButton>
        </>
      }
    >
      <SeatingChart selectedPlayer={selectedPlayer} onSelect={setSelectedPlayerId} />
    </Panel>
  );
}
