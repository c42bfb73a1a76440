import { useApi, useRequest } from '@feltnight/state';
import { useRef } from 'react';

/**
 * Returns a `useRequest` whose `execute(command)` runs `command` on the tournament. A retry of the
 * same command reuses its id, so the server applies it once.
 */
export function useResultCommand(tournamentId) {
  const api = useApi();
  const attemptRef = useRef(null);
  return useRequest(async (command) => {
    const commandText = JSON.stringify(command);
    if (attemptRef.current?.commandText !== commandText) {
      attemptRef.current = { commandText, commandId: api.generateId() };
    }
    const { commandId } = attemptRef.current;
    await api.executeTournamentCommand({ tournamentId, commandId, command });
    attemptRef.current = null;
  });
}
