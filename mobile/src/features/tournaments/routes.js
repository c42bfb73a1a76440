import { TournamentScreen } from './screens/TournamentScreen.js';

export const tournamentRoutes = [
  {
    name: 'Tournament',
    getComponent: () => TournamentScreen,
    getId: ({ params }) => params.tournamentId,
    link: 'clubs/:clubId/tournaments/:tournamentId',
  },
];
