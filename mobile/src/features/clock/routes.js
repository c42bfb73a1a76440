import { LiveClockScreen } from './screens/LiveClockScreen.js';

export const clockRoutes = [
  {
    name: 'LiveClock',
    getComponent: () => LiveClockScreen,
    link: 'clubs/:clubId/tournaments/:tournamentId/clock',
    options: { orientation: 'all' },
  },
];
