export const newsRoutes = [
  {
    area: 'public',
    path: 'calendar',
    loadPage: async () => (await import('./pages/CalendarPage.jsx')).CalendarPage,
  },
];
