import { clearSession } from '@feltnight/state';
import { createSlice } from '@reduxjs/toolkit';

// By registration id: the last seat that the user confirmed, and the `{ fromSeat, toSeat }` of the
// last move since. Both are stored, so that a move made while the app was closed is announced.
const initialState = { acknowledgedSeats: {}, pendingMoves: {} };

const seatsSlice = createSlice({
  name: 'seats',
  initialState,
  reducers: {
    /** The first seat of a registration is not a move. A return to an earlier seat is one. */
    recordSeat(state, { payload: { id, tableNo, seatNo } }) {
      const toSeat = { tableNo, seatNo };
      const fromSeat = state.pendingMoves[id]?.toSeat ?? state.acknowledgedSeats[id];
      if (!fromSeat) {
        state.acknowledgedSeats[id] = toSeat;
      } else if (fromSeat.tableNo !== tableNo || fromSeat.seatNo !== seatNo) {
        state.pendingMoves[id] = { fromSeat, toSeat };
      }
    },
    acknowledgeMove(state, { payload: { id, toSeat } }) {
      state.acknowledgedSeats[id] = toSeat;
      delete state.pendingMoves[id];
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const seatsReducer = seatsSlice.reducer;
export const { acknowledgeMove, recordSeat } = seatsSlice.actions;
export const selectPendingMoves = (state) => state.seats.pendingMoves;
