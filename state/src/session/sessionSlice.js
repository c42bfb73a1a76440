import { createAction, createSlice } from '@reduxjs/toolkit';

/** Dispatched on sign-out and on a change of user. Every slice with user data resets on it. */
export const clearSession = createAction('session/clearSession');

const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    setUser(state, { payload }) {
      state.user = payload;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { setUser } = sessionSlice.actions;
export const selectUser = (state) => state.session.user;
