import { formatCount, sortByDisplayName } from '@feltnight/domain/common';
import { formatSeat, listTables, suggestSeatMoves } from '@feltnight/domain/seating';
import { Group, NativeSelect, Text, Title } from '@mantine/core';
import { mdiScaleBalance, mdiTableMergeCells } from '@mdi/js';
import { useState } from 'react';
import { Icon, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';

function describeMove(move, registrations) {
  const { displayName } = registrations.find(({ playerId }) => playerId === move.playerId);
  const origin = formatSeat({ tableNo: move.fromTableNo, seatNo: move.fromSeatNo });
  return `Move ${displayName} from ${origin} to ${formatSeat(move)}`;
}

function MovingPlayerSelect({ tables, move, onChange }) {
  const { players } = tables.find(({ tableNo }) => tableNo === move.fromTableNo);
  return (
    <NativeSelect
      label="Who moves (usually the next big blind)"
      flex="1 1 260px"
      maw={320}
      data={sortByDisplayName(players).map(({ playerId, displayName, seatNo }) => ({
        value: playerId,
        label: `${displayName} (seat ${seatNo})`,
      }))}
      value={move.playerId}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}

/** Proposes the moves that balance the tables or break one. Renders nothing when none is due. */
export function SeatSuggestion(props) {
  const { tournament, registrations, isConnected, sendCommand } = useControl();
  const [movingPlayerId, setMovingPlayerId] = useState();
  const suggestion = suggestSeatMoves(tournament, registrations, { movingPlayerId });
  if (!suggestion) return null;

  const tables = listTables(tournament, registrations);
  const isBalance = suggestion.type === 'balance';
  const title = isBalance ? 'Balance the tables' : `Break table ${suggestion.tableNo}`;

  function applyMoves() {
    const moves = suggestion.moves.map(({ playerId, tableNo, seatNo }) => ({
      playerId,
      tableNo,
      seatNo,
    }));
    sendCommand({ type: 'movePlayers', moves });
    setMovingPlayerId(undefined);
  }

  return (
    <Panel aria-label={title} bd={`1px solid ${getColor('accentBorder')}`} {...props}>
      <Group gap="xs" aria-live="polite">
        <Icon path={isBalance ? mdiScaleBalance : mdiTableMergeCells} size={22} color="accent" />
        <Title order={2}>{title}</Title>
      </Group>
      <Text component="ul" p={0} mt={4} mb="sm" style={{ listStyle: 'none' }}>
        {suggestion.moves.map((move) => (
          <li key={move.playerId}>{describeMove(move, registrations)}</li>
        ))}
      </Text>
      <Group gap="xs" align="flex-end">
        {isBalance && (
          <MovingPlayerSelect
            tables={tables}
            move={suggestion.moves[0]}
            onChange={setMovingPlayerId}
          />
        )}
        <SingleClickButton variant="light" onClick={applyMoves}>
          Move {formatCount(suggestion.moves.length, 'player')}
        </SingleClickButton>
        {!isBalance && tables.length === 2 && (
          <SingleClickButton
            variant="default"
            disabled={!isConnected}
            onClick={() => sendCommand({ type: 'drawSeats' })}
          >
            Draw the final table
          </SingleClickButton>
        )}
      </Group>
    </Panel>
  );
}
