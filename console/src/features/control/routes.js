export const controlRoutes = [
  {
    area: 'club',
    path: 'tournaments/:tournamentId/run',
    loadPage: async () => (await import('./pages/TournamentControlPage.jsx')).TournamentControlPage,
  },
];
