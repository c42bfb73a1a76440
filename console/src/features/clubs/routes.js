export const clubRoutes = [
  {
    area: 'public',
    path: 'join/:code',
    loadPage: async () => (await import('./pages/JoinPage.jsx')).JoinPage,
  },
  {
    area: 'user',
    path: 'clubs/new',
    loadPage: async () => (await import('./pages/NewClubPage.jsx')).NewClubPage,
  },
  {
    area: 'club',
    path: 'members',
    loadPage: async () => (await import('./pages/MembersPage.jsx')).MembersPage,
  },
  {
    area: 'club',
    path: 'settings',
    loadPage: async () => (await import('./pages/ClubSettingsPage.jsx')).ClubSettingsPage,
  },
];
