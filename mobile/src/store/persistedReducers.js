import { outboxReducer } from '../features/chat/outboxSlice.js';
import { celebrationsReducer } from '../features/results/celebrationsSlice.js';
import { preferencesReducer } from './preferencesSlice.js';

export const persistedReducers = {
  preferences: preferencesReducer,
  celebrations: celebrationsReducer,
  outbox: outboxReducer,
};
