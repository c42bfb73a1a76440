import { useAccountStage } from '@feltnight/state';
import { useEffect, useRef } from 'react';
import { Outlet, useNavigate } from 'react-router';
import { ChooseNamePage, ProfileLoadingPage } from '../pages/ProfileSetupPages.jsx';
import { SignInPage } from '../pages/SignInPage.jsx';

const PAGES_BY_STAGE = {
  signedOut: SignInPage,
  loadingProfile: ProfileLoadingPage,
  missingProfile: ChooseNamePage,
  ready: Outlet,
};

/** Leaves the page of a session that ends, so that the next user to sign in does not land on it. */
function useSessionEndRedirect(stage) {
  const navigate = useNavigate();
  const previousStageRef = useRef(stage);
  useEffect(() => {
    if (stage === 'signedOut' && previousStageRef.current !== 'signedOut') {
      navigate('/', { replace: true });
    }
    previousStageRef.current = stage;
  }, [stage, navigate]);
}

/** Shows sign-in in place of the requested page, so that the address survives it. */
export function SignInGate() {
  const stage = useAccountStage();
  useSessionEndRedirect(stage);
  const Page = PAGES_BY_STAGE[stage];
  return <Page />;
}
