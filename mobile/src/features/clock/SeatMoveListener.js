import { OWN_SEATS_QUERY } from '@feltnight/api/queries';
import { useQuery, useUser } from '@feltnight/state';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SeatMoveDialog } from './components/SeatMoveDialog.js';
import { acknowledgeMove, recordSeat, selectPendingMoves } from './seatsSlice.js';

/** Tells the user of a new seat, over whichever screen is open. */
export function SeatMoveListener() {
  const dispatch = useDispatch();
  const user = useUser();
  const { data: registrations, isLive } = useQuery(OWN_SEATS_QUERY, user && { userId: user.id });
  const pendingMoves = useSelector(selectPendingMoves);

  useEffect(() => {
    // Stored registrations can be older than the recorded seats.
    if (!isLive) return;
    registrations?.forEach((registration) => dispatch(recordSeat(registration)));
  }, [dispatch, isLive, registrations]);

  const id = registrations?.find((registration) => pendingMoves[registration.id])?.id;
  if (!id) return null;
  const move = pendingMoves[id];
  return <SeatMoveDialog {...move} onClose={() => dispatch(acknowledgeMove({ id, ...move }))} />;
}
