import { formatCount, sortByDisplayName } from '@feltnight/domain/common';
import {
  fitsFinalTable,
  formatSeat,
  listTables,
  suggestSeatMoves,
} from '@feltnight/domain/seating';
import { findRegistration } from '@feltnight/domain/tournament';
import { Group, NativeSelect, Text, Title } from '@mantine/core';
import { mdiScaleBalance, mdiTableMergeCells } from '@mdi/js';
import { useState } from 'react';
import { Icon, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { Prompt } from '../components/Prompt.jsx';
import { Sheet } from '../components/Sheet.jsx';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';

function describeMove(move, registrations) {
  const { displayName } = findRegistration(registrations, move.playerId);
  const origin = formatSeat({ tableNo: move.fromTableNo, seatNo: move.fromSeatNo });
  return `Move ${displayName} from ${origin} to ${formatSeat(move)}`;
}

function MovingPlayerSelect({ tables, move, onChange }) {
  const { players } = tables.find(({ tableNo }) => tableNo === move.fromTableNo);
  return (
    <NativeSelect
      label="Who moves (usually the next big blind)"
      flex="1 1 260px"
      maw={350}
      data={sortByDisplayName(players).map(({ playerId, displayName, seatNo }) => ({
        value: playerId,
        label: `${displayName} (seat ${seatNo})`,
      }))}
      value={move.playerId}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}

const ICONS_BY_TYPE = { balance: mdiScaleBalance, breakTable: mdiTableMergeCells };

function useSuggestion(options) {
  const { tournament, registrations } = useControl();
  return suggestSeatMoves(tournament, registrations, options);
}

function formatTitle({ type, tableNo }) {
  return type === 'balance' ? 'Balance the tables' : `Break table ${tableNo}`;
}

function summarizeSuggestion(suggestion) {
  const { type, moves } = suggestion;
  if (type !== 'balance') return formatTitle(suggestion);
  if (moves.length === 1) return `Move one to table ${moves[0].tableNo}`;
  return `Move ${moves.length} to balance the tables`;
}

/** The moves of the current suggestion and its buttons. A suggestion must be due. */
function SuggestionForm({ onSent }) {
  const { tournament, registrations, isConnected, sendCommand } = useControl();
  const [movingPlayerId, setMovingPlayerId] = useState();
  const { type, moves } = useSuggestion({ movingPlayerId });

  function sendSeating(command) {
    if (!sendCommand(command)) return;
    setMovingPlayerId(undefined);
    onSent?.();
  }

  return (
    <>
      <Text component="ul" p={0} mt={4} mb="sm" style={{ listStyle: 'none' }}>
        {moves.map((move) => (
          <li key={move.playerId}>{describeMove(move, registrations)}</li>
        ))}
      </Text>
      <Group gap="xs" align="flex-end">
        {type === 'balance' && (
          <MovingPlayerSelect
            tables={listTables(tournament, registrations)}
            move={moves[0]}
            onChange={setMovingPlayerId}
          />
        )}
        <SingleClickButton
          variant={onSent ? 'filled' : 'light'}
          flex={onSent && 'auto'}
          onClick={() => sendSeating({ type: 'movePlayers', moves })}
        >
          Move {formatCount(moves.length, 'player')}
        </SingleClickButton>
        {fitsFinalTable(tournament, registrations) && (
          <SingleClickButton
            variant="default"
            flex={onSent && 'auto'}
            disabled={!isConnected}
            onClick={() => sendSeating({ type: 'drawSeats' })}
          >
            Draw the final table
          </SingleClickButton>
        )}
      </Group>
    </>
  );
}

/** Proposes the moves that balance the tables or break one. Renders nothing when none is due. */
export function SuggestionPanel() {
  const suggestion = useSuggestion();
  if (!suggestion) return null;
  const title = formatTitle(suggestion);
  return (
    <Panel aria-label={title} bd={`1px solid ${getColor('accentBorder')}`}>
      <Group gap="xs" aria-live="polite">
        <Icon path={ICONS_BY_TYPE[suggestion.type]} size={22} color="accent" />
        <Title order={2}>{title}</Title>
      </Group>
      <SuggestionForm />
    </Panel>
  );
}

/** The one-line SuggestionPanel of a phone, which opens a SuggestionSheet. */
export function SuggestionPrompt() {
  const suggestion = useSuggestion();
  const openDialog = useOpenDialog();
  if (!suggestion) return null;
  return (
    <Prompt
      icon={ICONS_BY_TYPE[suggestion.type]}
      actionLabel="Review"
      onClick={() => openDialog('suggestion')}
    >
      {summarizeSuggestion(suggestion)}
    </Prompt>
  );
}

export function SuggestionSheet({ onClose }) {
  const suggestion = useSuggestion();
  return (
    <Sheet title={suggestion ? formatTitle(suggestion) : 'Balanced'} onClose={onClose}>
      {suggestion ? (
        <SuggestionForm onSent={onClose} />
      ) : (
        <Text c="dimmed">The seating has just changed, and nobody needs to move.</Text>
      )}
    </Sheet>
  );
}
