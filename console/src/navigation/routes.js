import { accountRoutes } from '../features/account/routes.js';
import { SignInGate } from '../features/auth/components/SignInGate.jsx';
import { chatRoutes } from '../features/chat/routes.js';
import { clubRoutes } from '../features/clubs/routes.js';
import { controlRoutes } from '../features/control/routes.js';
import { displayRoutes } from '../features/display/routes.js';
import { importRoutes } from '../features/imports/routes.js';
import { leagueRoutes } from '../features/leagues/routes.js';
import { legalRoutes } from '../features/legal/routes.js';
import { newsRoutes } from '../features/news/routes.js';
import { overviewRoutes } from '../features/overview/routes.js';
import { planningRoutes } from '../features/planning/routes.js';
import { resultRoutes } from '../features/results/routes.js';
import { structureRoutes } from '../features/structures/routes.js';
import { ClubGate } from './ClubGate.jsx';
import { ClubShell } from './ClubShell.jsx';
import { NotFoundPage, RecoveryPage } from './ErrorPages.jsx';
import { RootLayout } from './RootLayout.jsx';
import { StartPage } from './StartPage.jsx';

/**
 * A feature route is `{ area, path, loadPage }`, and `loadPage` resolves with the page component.
 * `area` is `public`, `user` (signed in), `club` (under /clubs/:clubId, in the shell) or
 * `fullScreen` (the same, without the shell). An optional `handle.hasOfflineNotice` replaces the
 * shell's offline bar with the page's own.
 */
const featureRoutes = [
  ...accountRoutes,
  ...chatRoutes,
  ...clubRoutes,
  ...controlRoutes,
  ...displayRoutes,
  ...importRoutes,
  ...leagueRoutes,
  ...legalRoutes,
  ...newsRoutes,
  ...overviewRoutes,
  ...planningRoutes,
  ...resultRoutes,
  ...structureRoutes,
];

function listRoutes(area) {
  return featureRoutes
    .filter((route) => route.area === area)
    .map(({ path, handle, loadPage }) => ({
      ...(path ? { path } : { index: true }),
      handle,
      lazy: async () => ({ Component: await loadPage() }),
    }));
}

const clubRoute = {
  path: 'clubs/:clubId',
  Component: ClubGate,
  children: [...listRoutes('fullScreen'), { Component: ClubShell, children: listRoutes('club') }],
};

export const routes = [
  {
    Component: RootLayout,
    ErrorBoundary: RecoveryPage,
    HydrateFallback: () => null,
    children: [
      ...listRoutes('public'),
      {
        Component: SignInGate,
        children: [{ index: true, Component: StartPage }, ...listRoutes('user'), clubRoute],
      },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
