const loadTournamentForm = async () =>
  (await import('./pages/TournamentFormPage.jsx')).TournamentFormPage;
const loadStructureForm = async () =>
  (await import('../structures/pages/StructureFormPage.jsx')).StructureFormPage;

export const planningRoutes = [
  {
    path: '',
    loadPage: async () => (await import('../overview/pages/OverviewPage.jsx')).OverviewPage,
  },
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
  {
    path: 'leagues',
    loadPage: async () => (await import('../leagues/pages/LeaguesPage.jsx')).LeaguesPage,
  },
  {
    path: 'structures',
    loadPage: async () => (await import('../structures/pages/StructuresPage.jsx')).StructuresPage,
  },
  { path: 'structures/new', loadPage: loadStructureForm },
  { path: 'structures/:structureId', loadPage: loadStructureForm },
].map((route) => ({ area: 'club', ...route }));
