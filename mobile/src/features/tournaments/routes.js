import { TournamentScreen } from './screens/TournamentScreen.js';

export const tournamentRoutes = [
  {
    name: 'Tournament',
    component: TournamentScreen,
    getId: ({ params }) => params.tournamentId,
    link: 'clubs/:clubId/tournaments/:tournamentId',
  },
];
