import { SignInScreen } from './screens/SignInScreen.js';

export const authRoutes = [{ name: 'SignIn', component: SignInScreen, link: 'sign-in' }];
