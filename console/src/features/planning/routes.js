const loadTournamentForm = async () =>
  (await import('./pages/TournamentFormPage.jsx')).TournamentFormPage;

export const planningRoutes = [
  {
    path: 'tournaments',
    loadPage: async () => (await import('./pages/TournamentsPage.jsx')).TournamentsPage,
  },
  { path: 'tournaments/new', loadPage: loadTournamentForm },
  {
    path: 'tournaments/:tournamentId',
    loadPage: async () => (await import('./pages/TournamentPage.jsx')).TournamentPage,
  },
  { path: 'tournaments/:tournamentId/edit', loadPage: loadTournamentForm },
].map((route) => ({ area: 'club', ...route }));
