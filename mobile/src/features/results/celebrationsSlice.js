import { clearSession } from '@feltnight/state';
import { createSlice } from '@reduxjs/toolkit';

// The wins that this device has already celebrated: tournament ids, and an id for each title.
const initialState = { tournamentIds: [] };

const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState,
  reducers: {
    recordCelebration(state, { payload: celebrationId }) {
      if (!state.tournamentIds.includes(celebrationId)) state.tournamentIds.push(celebrationId);
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const celebrationsReducer = celebrationsSlice.reducer;
export const { recordCelebration } = celebrationsSlice.actions;
export const selectIsCelebrated = (state, celebrationId) =>
  state.celebrations.tournamentIds.includes(celebrationId);
