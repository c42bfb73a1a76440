export const importRoutes = [
  {
    area: 'club',
    path: 'import',
    loadPage: async () => (await import('./pages/ImportPage.jsx')).ImportPage,
  },
];
