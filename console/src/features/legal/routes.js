export const legalRoutes = [
  {
    area: 'public',
    path: 'privacy',
    loadPage: async () => (await import('./pages/PrivacyPage.jsx')).PrivacyPage,
  },
  {
    area: 'public',
    path: 'terms',
    loadPage: async () => (await import('./pages/TermsPage.jsx')).TermsPage,
  },
];
