export const accountRoutes = [
  {
    area: 'public',
    path: 'link',
    loadPage: async () => (await import('../auth/pages/MagicLinkPage.jsx')).MagicLinkPage,
  },
  {
    area: 'user',
    path: 'account',
    loadPage: async () => (await import('./pages/AccountPage.jsx')).AccountPage,
  },
  {
    area: 'user',
    path: 'account/password',
    loadPage: async () => (await import('../auth/pages/NewPasswordPage.jsx')).NewPasswordPage,
  },
  {
    area: 'user',
    path: 'account/delete',
    loadPage: async () => (await import('./pages/DeleteAccountPage.jsx')).DeleteAccountPage,
  },
];
