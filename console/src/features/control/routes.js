export const controlRoutes = [
  {
    area: 'club',
    path: 'tournaments/:tournamentId/run',
    handle: { hasOfflineNotice: true },
    loadPage: async () => (await import('./pages/TournamentControlPage.jsx')).TournamentControlPage,
  },
];
