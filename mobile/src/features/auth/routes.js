import { RequestLinkScreen } from './screens/RequestLinkScreen.js';
import { SignInScreen } from './screens/SignInScreen.js';

export const authRoutes = [
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'RequestLink', getComponent: () => RequestLinkScreen },
];
