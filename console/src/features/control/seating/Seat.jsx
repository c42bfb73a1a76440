import { useDraggable, useDroppable } from '@dnd-kit/core';
import { UnstyledButton } from '@mantine/core';
import { useMergedRef } from '@mantine/hooks';
import { Avatar } from '../../../components/index.js';
import classes from './PokerTable.module.css';

function buildSeatLabel({ tableNo, seatNo, player }) {
  if (!tableNo) return `No seat yet: ${player.displayName}`;
  return `Table ${tableNo}, seat ${seatNo}: ${player?.displayName ?? 'empty'}`;
}

/**
 * A button that is both a drag source and a drop target. `seat` is `{ tableNo, seatNo, player }`;
 * `player` is null for an empty seat, and `tableNo` is null for a player without a seat.
 */
export function Seat({ seat, isSelected, onPress, style }) {
  const { tableNo, seatNo, player } = seat;
  const id = tableNo ? `${tableNo}:${seatNo}` : player.playerId;
  const draggable = useDraggable({ id, data: seat, disabled: !player });
  const droppable = useDroppable({ id, data: seat, disabled: !tableNo });
  const ref = useMergedRef(draggable.setNodeRef, droppable.setNodeRef);
  return (
    <UnstyledButton
      ref={ref}
      className={classes.seat}
      style={style}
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
    </UnstyledButton>
  );
}
