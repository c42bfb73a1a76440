import { PointsRulesScreen } from './screens/PointsRulesScreen.js';
import { ResultsScreen } from './screens/ResultsScreen.js';

export const resultRoutes = [
  {
    name: 'Results',
    component: ResultsScreen,
    getId: ({ params }) => params.tournamentId,
    link: 'clubs/:clubId/tournaments/:tournamentId/results',
  },
  { name: 'PointsRules', component: PointsRulesScreen, link: 'clubs/:clubId/points' },
];
