export const planningRoutes = [
  {
    area: 'club',
    path: '',
    loadPage: async () => (await import('../overview/pages/OverviewPage.jsx')).OverviewPage,
  },
];
