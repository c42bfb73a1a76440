import { LiveClockScreen } from './screens/LiveClockScreen.js';

export const clockRoutes = [
  {
    name: 'LiveClock',
    component: LiveClockScreen,
    link: 'clubs/:clubId/tournaments/:tournamentId/clock',
    options: { orientation: 'all' },
  },
];
