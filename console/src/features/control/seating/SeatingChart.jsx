import {
  DndContext,
  DragOverlay,
  MouseSensor,
  rectIntersection,
  TouchSensor,
  useDndContext,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { isInProgress } from '@feltnight/domain/clock';
import { createRange, sortByDisplayName } from '@feltnight/domain/common';
import {
  fitsFinalTable,
  formatSeat,
  getSeatsPerTable,
  getTable,
  isSeated,
  listSeatablePlayers,
  listTables,
} from '@feltnight/domain/seating';
import { Center } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { Avatar } from '../../../components/index.js';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';
import { useControl } from '../hooks/controlContext.js';
import { PokerTable } from './PokerTable.jsx';
import classes from './PokerTable.module.css';
import { Seat } from './Seat.jsx';

const INITIAL_TABLE_COUNT = 4;

// A short press stays a click, and a swipe still scrolls the page.
const MOUSE_OPTIONS = { activationConstraint: { distance: 6 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 250, tolerance: 8 } };

const DRAG_ACCESSIBILITY = {
  announcements: {
    onDragStart: ({ active }) => `Picked up ${active.data.current.player.displayName}.`,
    onDragOver: ({ over }) => over && `Over ${formatSeat(over.data.current)}.`,
    onDragEnd: ({ over }) => (over ? `Dropped on ${formatSeat(over.data.current)}.` : 'Not moved.'),
    onDragCancel: () => 'Not moved.',
  },
};

// Before the start, empty tables are shown too, so that players can be seated by hand.
function listVisibleTables(tournament, registrations) {
  const tables = listTables(tournament, registrations);
  if (isInProgress(tournament)) return tables;
  const playerCount = listSeatablePlayers(registrations).length;
  const neededCount = fitsFinalTable(tournament, registrations)
    ? 1
    : Math.ceil(playerCount / getSeatsPerTable(tournament));
  const tableCount = Math.max(neededCount, tables.at(-1)?.tableNo ?? 1);
  return createRange(tableCount, 1).map((tableNo) => getTable(tournament, registrations, tableNo));
}

/** Left and right step through the seats; up and down go to the same seat of another table. */
function moveFocusByArrowKey(event, seatsPerTable) {
  const offsets = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: -seatsPerTable,
    ArrowDown: seatsPerTable,
  };
  if (!offsets[event.key]) return;
  event.preventDefault();
  const seats = [...event.currentTarget.querySelectorAll('[data-seat]')];
  seats.at((seats.indexOf(event.target) + offsets[event.key]) % seats.length).focus();
}

function DraggedPlayer() {
  const player = useDndContext().active?.data.current?.player;
  return (
    <DragOverlay dropAnimation={null}>
      {player && (
        <Center h="100%" style={{ cursor: 'grabbing' }}>
          <Avatar displayName={player.displayName} size={40} />
        </Center>
      )}
    </DragOverlay>
  );
}

/** Moves a player by a drag, or by a press on the player and then on a seat. */
export function SeatingChart({ selectedPlayer, onSelect }) {
  const { tournament, registrations, sendCommand } = useControl();
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
  );
  const tables = useProgressiveList(
    listVisibleTables(tournament, registrations),
    INITIAL_TABLE_COUNT,
  );
  const unseatedPlayers = listSeatablePlayers(registrations).filter((player) => !isSeated(player));

  function movePlayer({ playerId }, { tableNo, seatNo, player: occupant }) {
    onSelect(null);
    if (occupant?.playerId === playerId) return;
    const occupantPlayerId = occupant?.playerId ?? null;
    sendCommand({ type: 'movePlayers', moves: [{ playerId, tableNo, seatNo, occupantPlayerId }] });
  }

  const handleSeatPress = useCallbackRef((seat) => {
    if (selectedPlayer && seat.tableNo) movePlayer(selectedPlayer, seat);
    else onSelect(seat.player === selectedPlayer ? null : (seat.player?.playerId ?? null));
  });

  function handleDragEnd({ active, over }) {
    const player = active.data.current?.player;
    if (player && over) movePlayer(player, over.data.current);
  }

  function handleKeyDown(event) {
    if (event.key === 'Escape') onSelect(null);
    else moveFocusByArrowKey(event, getSeatsPerTable(tournament));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={rectIntersection}
      accessibility={DRAG_ACCESSIBILITY}
      onDragEnd={handleDragEnd}
    >
      <div onKeyDown={handleKeyDown}>
        <div className={classes.tables} data-moving={Boolean(selectedPlayer) || undefined}>
          {tables.map((table) => (
            <PokerTable
              key={table.tableNo}
              table={table}
              selectedPlayerId={selectedPlayer?.playerId ?? null}
              onSeatPress={handleSeatPress}
            />
          ))}
        </div>
        {unseatedPlayers.length > 0 && (
          <div role="group" aria-label="No seat yet">
            <div className="label">No seat yet</div>
            <div className={classes.unseatedPlayers}>
              {sortByDisplayName(unseatedPlayers).map((player) => (
                <Seat
                  key={player.playerId}
                  player={player}
                  isSelected={player === selectedPlayer}
                  onPress={handleSeatPress}
                />
              ))}
            </div>
          </div>
        )}
      </div>
      <DraggedPlayer />
    </DndContext>
  );
}
