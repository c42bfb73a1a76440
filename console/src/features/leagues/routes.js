export const leagueRoutes = [
  {
    area: 'club',
    path: 'leagues',
    loadPage: async () => (await import('./pages/LeaguesPage.jsx')).LeaguesPage,
  },
];
