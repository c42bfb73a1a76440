import { useDraggable, useDroppable } from '@dnd-kit/core';
import { calculateSeatPosition } from '@feltnight/domain/seating';
import { useMergedRef } from '@mantine/hooks';
import { memo } from 'react';
import { Avatar } from '../../../components/index.js';
import classes from './PokerTable.module.css';

function buildSeatLabel({ tableNo, seatNo, player }) {
  if (!tableNo) return `No seat yet: ${player.displayName}`;
  return `Table ${tableNo}, seat ${seatNo}: ${player?.displayName ?? 'empty'}`;
}

function buildPositionStyle(seatNo, seatCount) {
  const { x, y } = calculateSeatPosition(seatNo, seatCount);
  return { left: `${x * 100}%`, top: `${y * 100}%` };
}

/**
 * A button that is both a drag source and a drop target. `player` is null for an empty seat, and
 * `tableNo` is undefined for a player without a seat. Calls `onPress({ tableNo, seatNo, player })`.
 */
export const Seat = memo(function Seat({
  tableNo,
  seatNo,
  seatCount,
  player,
  isSelected,
  onPress,
}) {
  const seat = { tableNo, seatNo, player };
  const id = tableNo ? `${tableNo}:${seatNo}` : player.playerId;
  const draggable = useDraggable({ id, data: seat, disabled: !player });
  const droppable = useDroppable({ id, data: seat, disabled: !tableNo });
  const ref = useMergedRef(draggable.setNodeRef, droppable.setNodeRef);
  return (
    <button
      ref={ref}
      type="button"
      className={`plain-button ${classes.seat}`}
      style={tableNo && buildPositionStyle(seatNo, seatCount)}
      aria-label={buildSeatLabel(seat)}
      aria-pressed={player ? isSelected : undefined}
      title={player?.displayName}
      data-seat
      data-occupied={Boolean(player) || undefined}
      data-dragging={draggable.isDragging || undefined}
      data-over={droppable.isOver || undefined}
      onClick={() => onPress(seat)}
      {...draggable.listeners}
    >
      {player ? (
        <>
          <Avatar displayName={player.displayName} />
          <span className={classes.name}>
            {tableNo && `${seatNo} · `}
            {player.displayName}
          </span>
        </>
      ) : (
        <span className={classes.emptySeat}>{seatNo}</span>
      )}
    </button>
  );
});
