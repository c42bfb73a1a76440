import { createSlice } from '@reduxjs/toolkit';

// Settings of this device. They outlast a sign-out.
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeName: 'system', isChimeEnabled: false },
  reducers: {
    setThemeName(state, { payload }) {
      state.themeName = payload;
    },
    setChimeEnabled(state, { payload }) {
      state.isChimeEnabled = payload;
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setChimeEnabled, setThemeName } = preferencesSlice.actions;
export const selectThemeName = (state) => state.preferences.themeName;
export const selectIsChimeEnabled = (state) => state.preferences.isChimeEnabled;
