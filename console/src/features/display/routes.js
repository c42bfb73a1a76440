import { PAIRED_DISPLAY_PATH } from '@feltnight/domain/displays';

export const displayRoutes = [
  {
    area: 'fullScreen',
    path: 'tournaments/:tournamentId/tv',
    loadPage: async () => (await import('./pages/DisplayPage.jsx')).DisplayPage,
  },
  {
    area: 'public',
    path: PAIRED_DISPLAY_PATH,
    loadPage: async () => (await import('./pages/PairedDisplayPage.jsx')).PairedDisplayPage,
  },
  {
    area: 'user',
    path: 'pair/:code',
    loadPage: async () => (await import('./pages/ConfirmPairingPage.jsx')).ConfirmPairingPage,
  },
];
