import { IN_PROGRESS_STATES } from './common/states.js';

export const cancelTournament = {
  states: ['draft', 'scheduled', ...IN_PROGRESS_STATES],
  apply({ tournament }) {
    // firestore.rules reads `wasDraft`, to keep a cancelled draft from the players.
    const wasDraft = tournament.state === 'draft';
    return { tournament: { ...tournament, state: 'cancelled', wasDraft, waitingList: [] } };
  },
  describeEvent: () => 'Tournament cancelled',
};
