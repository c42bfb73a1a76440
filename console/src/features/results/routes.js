export const resultRoutes = [
  {
    area: 'club',
    path: 'standings',
    loadPage: async () => (await import('./pages/StandingsPage.jsx')).StandingsPage,
  },
  {
    area: 'club',
    path: 'tournaments/:tournamentId/results',
    loadPage: async () => (await import('./pages/ResultsPage.jsx')).ResultsPage,
  },
  {
    area: 'club',
    path: 'tournaments/:tournamentId/enter-result',
    loadPage: async () => (await import('./pages/EnterResultPage.jsx')).EnterResultPage,
  },
  {
    area: 'club',
    path: 'tournaments/enter-result',
    loadPage: async () => (await import('./pages/EnterResultPage.jsx')).EnterPastResultPage,
  },
];
