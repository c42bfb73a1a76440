import { createAction, createSlice } from '@reduxjs/toolkit';

/** Dispatched on sign-out and on a change of user. Every slice with user data resets on it. */
export const clearSession = createAction('session/clearSession');

const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, isStarted: false },
  reducers: {
    markStarted(state) {
      state.isStarted = true;
    },
    setUser(state, { payload }) {
      state.user = payload;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { markStarted, setUser } = sessionSlice.actions;
export const selectIsStarted = (state) => state.session.isStarted;
export const selectUser = (state) => state.session.user;
