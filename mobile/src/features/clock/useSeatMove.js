import { isSeated } from '@feltnight/domain/seating';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { acknowledgeSeat, selectAcknowledgedSeats } from './seatsSlice.js';

/**
 * Returns `{ previousSeat, acknowledgeMove }` while the seat of `registration` differs from the
 * last one that the user knew of, and null otherwise. The first seat is not a move.
 */
export function useSeatMove(registration) {
  const dispatch = useDispatch();
  const previousSeat = useSelector((state) => selectAcknowledgedSeats(state)[registration?.id]);
  const hasSeat = Boolean(registration) && isSeated(registration);

  useEffect(() => {
    if (hasSeat && !previousSeat) dispatch(acknowledgeSeat(registration));
  }, [dispatch, hasSeat, previousSeat, registration]);

  if (!hasSeat || !previousSeat) return null;
  const isSameSeat =
    previousSeat.tableNo === registration.tableNo && previousSeat.seatNo === registration.seatNo;
  if (isSameSeat) return null;
  return { previousSeat, acknowledgeMove: () => dispatch(acknowledgeSeat(registration)) };
}
