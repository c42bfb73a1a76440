import { useAccountStage } from '@feltnight/state';
import { Outlet } from 'react-router';
import { ChooseNamePage, ProfileLoadingPage } from '../pages/ProfileSetupPages.jsx';
import { SignInPage } from '../pages/SignInPage.jsx';

const PAGES_BY_STAGE = {
  signedOut: SignInPage,
  loadingProfile: ProfileLoadingPage,
  missingProfile: ChooseNamePage,
  ready: Outlet,
};

/** Shows sign-in in place of the requested page, so that the address survives it. */
export function SignInGate() {
  const Page = PAGES_BY_STAGE[useAccountStage()];
  return <Page />;
}
