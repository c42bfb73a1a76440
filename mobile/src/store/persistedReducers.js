import { seatsReducer } from '../features/clock/seatsSlice.js';
import { celebrationsReducer } from '../features/results/celebrationsSlice.js';
import { preferencesReducer } from './preferencesSlice.js';

export const persistedReducers = {
  preferences: preferencesReducer,
  celebrations: celebrationsReducer,
  seats: seatsReducer,
};
