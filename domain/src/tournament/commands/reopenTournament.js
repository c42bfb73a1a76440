import { storeResolvedClock } from '../../clock/index.js';
import { RefusalError } from '../../common/index.js';
import { revokeResults } from './common/finishing.js';

function getRefusal({ tournament }) {
  if (tournament.importId) {
    const userMessage = "An imported tournament can't be reopened. Correct it instead.";
    return new RefusalError('imported', userMessage);
  }
  if (!tournament.survivorCount) {
    const userMessage = "A result entered by hand can't be reopened. Correct it instead.";
    return new RefusalError('entered-by-hand', userMessage);
  }
  return null;
}

function applyReopening(state, command, context) {
  const { results, survivorCount, finishedAt } = state.tournament;
  const lastPosition = results[Math.min(survivorCount, results.length) - 1].finishPosition;
  const playerIds = results
    .filter(({ finishPosition }) => finishPosition <= lastPosition)
    .map(({ playerId }) => playerId);
  const { tournament, registrations } = revokeResults(state, playerIds, context);
  return { tournament: storeResolvedClock(tournament, finishedAt, 'paused'), registrations };
}

/** Returns the players whom the finish ranked to play, with the clock paused where it was. */
export const reopenTournament = {
  states: ['finished'],
  getRefusal,
  apply: applyReopening,
  describeEvent: () => 'Tournament reopened',
};
