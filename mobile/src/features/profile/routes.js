import { DeleteAccountScreen } from './screens/DeleteAccountScreen.js';

export const profileRoutes = [
  { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen, link: 'profile/delete' },
];
