import { authRoutes } from '../features/auth/routes.js';
import { clockRoutes } from '../features/clock/routes.js';
import { clubRoutes } from '../features/clubs/routes.js';
import { playerRoutes } from '../features/players/routes.js';
import { profileRoutes } from '../features/profile/routes.js';
import { resultRoutes } from '../features/results/routes.js';
import { tournamentRoutes } from '../features/tournaments/routes.js';
import { clubTabsRoute } from './ClubTabs.js';
import { mainTabsRoute } from './MainTabs.js';

// A route is the props of a Stack.Screen plus `link`, its entry in the deep link configuration.
// With `getComponent`, a screen's modules load when it first opens, and not at launch.
export const signedOutRoutes = authRoutes;

export const signedInRoutes = [
  mainTabsRoute,
  clubTabsRoute,
  ...clubRoutes,
  ...tournamentRoutes,
  ...clockRoutes,
  ...resultRoutes,
  ...playerRoutes,
  ...profileRoutes,
];
