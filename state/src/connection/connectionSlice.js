import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkAvailable: true, clockOffsetMs: 0 },
  reducers: {
    setNetworkAvailability(state, { payload }) {
      state.isNetworkAvailable = payload;
    },
    setClockOffset(state, { payload }) {
      state.clockOffsetMs = payload;
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const { setClockOffset, setNetworkAvailability } = connectionSlice.actions;
export const selectClockOffsetMs = (state) => state.connection.clockOffsetMs;
export const selectIsNetworkAvailable = (state) => state.connection.isNetworkAvailable;
