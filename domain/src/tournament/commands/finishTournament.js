import { object } from 'yup';
import { filterByStatus } from '../entries.js';
import { describeWin } from './common/descriptions.js';
import { RANKING_FIELDS } from './common/fieldSchemas.js';
import { awardResults, buildWinDetails } from './common/finishing.js';
import { getRankingRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

/** `rankedPlayerIds` are those still playing, winner first. */
export const finishTournament = {
  schema: object(RANKING_FIELDS),
  states: IN_PROGRESS_STATES,
  getRefusal: ({ registrations }, { rankedPlayerIds }) =>
    getRankingRefusal(rankedPlayerIds, filterByStatus(registrations, 'playing')),
  apply(state, command, context) {
    const finished = awardResults(state, command, context);
    return { ...finished, details: buildWinDetails(finished.tournament.results) };
  },
  describeEvent: (details, getName) => `Finished: ${describeWin(details, getName)}`,
};
