import { httpsCallable } from 'firebase/functions';
import { awaitWrite } from './requests.js';

export function createCallableApi({ functions }) {
  async function callFunction(functionName, payload, timeoutMs) {
    const response = await awaitWrite(httpsCallable(functions, functionName)(payload), timeoutMs);
    return response.data;
  }

  return {
    /** The first argument is a value of `@feltnight/api/operations`. */
    executeOperation: ({ functionName, name, timeoutMs }, input = {}) =>
      callFunction(functionName, { operation: name, input }, timeoutMs),

    /** The server applies each `commandId` at most once. `clubId` saves it a round trip. */
    executeTournamentCommand: ({ clubId, tournamentId, commandId, command }) =>
      callFunction('executeTournamentCommand', { clubId, tournamentId, commandId, command }),

    /** Starts a function instance and its database connection before the first command. */
    warmTournamentCommands: () => callFunction('executeTournamentCommand', { isWarmUp: true }),
  };
}
