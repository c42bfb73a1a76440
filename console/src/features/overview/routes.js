export const overviewRoutes = [
  {
    area: 'club',
    path: '',
    loadPage: async () => (await import('./pages/OverviewPage.jsx')).OverviewPage,
  },
];
