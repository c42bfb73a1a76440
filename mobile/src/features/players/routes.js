import { PlayerScreen } from './screens/PlayerScreen.js';

export const playerRoutes = [
  {
    name: 'Player',
    getComponent: () => PlayerScreen,
    getId: ({ params }) => `${params.clubId}_${params.playerId}`,
    link: 'clubs/:clubId/players/:playerId',
  },
];
