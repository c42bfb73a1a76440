import { DeleteAccountScreen } from './screens/DeleteAccountScreen.js';

export const profileRoutes = [
  { name: 'DeleteAccount', component: DeleteAccountScreen, link: 'profile/delete' },
];
