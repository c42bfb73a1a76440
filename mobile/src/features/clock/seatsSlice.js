import { clearSession } from '@feltnight/state';
import { createSlice } from '@reduxjs/toolkit';

// The last seat that the user knows of, by registration id. It is stored so that a move made
// while the app was closed is still announced.
const initialState = { acknowledgedSeats: {} };

const seatsSlice = createSlice({
  name: 'seats',
  initialState,
  reducers: {
    acknowledgeSeat(state, { payload: { id, tableNo, seatNo } }) {
      state.acknowledgedSeats[id] = { tableNo, seatNo };
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const seatsReducer = seatsSlice.reducer;
export const { acknowledgeSeat } = seatsSlice.actions;
export const selectAcknowledgedSeats = (state) => state.seats.acknowledgedSeats;
