import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, clockOffsetMs: 0, isAwaitingClockOffset: false },
  reducers: {
    setIsOnline(state, { payload }) {
      state.isOnline = payload;
    },
    awaitClockOffset(state) {
      state.isAwaitingClockOffset = true;
    },
    setClockOffset(state, { payload }) {
      state.clockOffsetMs = payload;
      state.isAwaitingClockOffset = false;
    },
  },
});

export const connectionReducer = connectionSlice.reducer;
export const { awaitClockOffset, setClockOffset, setIsOnline } = connectionSlice.actions;
export const selectClockOffsetMs = (state) => state.connection.clockOffsetMs;
export const selectIsAwaitingClockOffset = (state) => state.connection.isAwaitingClockOffset;
export const selectIsOnline = (state) => state.connection.isOnline;
