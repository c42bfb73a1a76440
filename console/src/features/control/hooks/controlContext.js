import { createContext, useContext } from 'react';

export const ControlContext = createContext(null);

/** Returns the value of `useTournamentControl` for the tournament on screen. */
export function useControl() {
  return useContext(ControlContext);
}
