export const chatRoutes = [
  {
    area: 'club',
    path: 'messages',
    loadPage: async () => (await import('./pages/MessagesPage.jsx')).MessagesPage,
  },
];
