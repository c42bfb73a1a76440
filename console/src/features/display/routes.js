export const displayRoutes = [
  {
    area: 'fullScreen',
    path: 'tournaments/:tournamentId/tv',
    loadPage: async () => (await import('./pages/DisplayPage.jsx')).DisplayPage,
  },
];
