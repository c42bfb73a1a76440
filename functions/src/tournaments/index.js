import { onDocumentUpdated } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createCallable, readSnapshot } from '../common/index.js';
import { createGuest } from './createGuest.js';
import { executeCommand } from './executeCommand.js';
import { advanceLevel, scheduleLevelTask } from './levelTasks.js';

export const tournamentOperations = { createGuest };

export function createTournamentFunctions(services, { taskRetryConfig }) {
  return {
    // A cold start takes over 2 s, which is the whole budget of a pause.
    executeTournamentCommand: createCallable({ minInstances: 1 }, (request) =>
      executeCommand(services, request),
    ),

    scheduleLevelTask: onDocumentUpdated(
      { document: 'tournaments/{tournamentId}', retry: true },
      ({ data }) =>
        scheduleLevelTask(services, readSnapshot(data.before), readSnapshot(data.after)),
    ),

    advanceLevel: onTaskDispatched({ retryConfig: taskRetryConfig }, async ({ data }) => {
      const isDone = await advanceLevel(services, data);
      if (isDone) return;
      throw new HttpsError('unavailable', `levelEndsAt ${data.levelEndsAt} is in the future`);
    }),
  };
}
