import { PointsRulesScreen } from './screens/PointsRulesScreen.js';
import { ResultsScreen } from './screens/ResultsScreen.js';

export const resultRoutes = [
  {
    name: 'Results',
    getComponent: () => ResultsScreen,
    getId: ({ params }) => params.tournamentId,
    link: 'clubs/:clubId/tournaments/:tournamentId/results',
  },
  { name: 'PointsRules', getComponent: () => PointsRulesScreen, link: 'clubs/:clubId/points' },
];
