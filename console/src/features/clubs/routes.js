export const clubRoutes = [
  {
    area: 'public',
    path: 'join/:code',
    loadPage: async () => (await import('./pages/JoinPage.jsx')).JoinPage,
  },
  {
    area: 'public',
    path: 'invite/:invitationId',
    loadPage: async () => (await import('./pages/InvitePage.jsx')).InvitePage,
  },
  {
    area: 'user',
    path: 'clubs/:clubId/delete',
    loadPage: async () => (await import('./pages/DeleteClubPage.jsx')).DeleteClubPage,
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
    path: 'rules',
    loadPage: async () => (await import('./pages/HouseRulesPage.jsx')).HouseRulesPage,
  },
  {
    area: 'club',
    path: 'settings',
    loadPage: async () => (await import('./pages/ClubSettingsPage.jsx')).ClubSettingsPage,
  },
];
